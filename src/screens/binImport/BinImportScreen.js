import {useNavigation} from '@react-navigation/native';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePagedQueryState} from '../../hooks/usePagedQueryState';
import {useServices} from '../../hooks/useServices';
import {
  useGetBinImportsInfiniteQuery,
  useInspectBinFileMutation,
} from '../../store/binImportsApi';
import {colors} from '../../theme';
import {AppError} from '../../utils/errors';
import {OrganisationLoader} from '../organisation/OrganisationLoader';
import {PastImportCard} from './PastImportCard';
import {UndoImportSheet} from './UndoImportSheet';

function checkFileSize({sizeBytes}) {
  if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new AppError(
      'import-file-too-large',
      `sizeBytes (${sizeBytes}) exceeds ${MAX_IMPORT_FILE_BYTES}`,
      {limit: MAX_IMPORT_FILE_MEGABYTES},
    );
  }
}

function BinImports({orgId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {documentPicker} = useServices();
  const importsQuery = usePagedQueryState(
    useGetBinImportsInfiniteQuery({orgId}),
  );
  const [inspectBinFile] = useInspectBinFileMutation();
  const [importToUndo, setImportToUndo] = useState(null);

  const chooseAction = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) {
      inspectAction.run(file);
    }
  });
  // A separate action, so that the time spent in the picker does not count as a slow request.
  const inspectAction = useAsyncAction(async file => {
    checkFileSize(file);
    const table = await inspectBinFile(file.uri).unwrap();
    if (navigation.isFocused()) {
      navigation.navigate('BinImportSteps', {file, table});
    }
  });

  return (
    <Screen
      title={t('binImport.title')}
      footer={
        <>
          <SubmitButton
            action={chooseAction.error ? chooseAction : inspectAction}
            icon="file-upload-outline"
            label={t('binImport.chooseFile')}
            isDisabled={importsQuery.isOffline}
            onPress={chooseAction.run}
          />
          <AppText variant="caption" color={colors.textMuted} isCentered>
            {t('binImport.limits', {
              megabytes: MAX_IMPORT_FILE_MEGABYTES,
              rows: MAX_IMPORT_ROW_COUNT,
            })}
          </AppText>
        </>
      }>
      <QueryList
        query={importsQuery}
        emptyState={{
          icon: 'file-delimited-outline',
          title: t('binImport.emptyTitle'),
          message: t('binImport.emptyMessage'),
        }}
        renderItem={({item}) => (
          <PastImportCard
            binImport={item}
            onUndo={() => setImportToUndo(item)}
          />
        )}
      />
      {importToUndo && (
        <UndoImportSheet
          binImport={importToUndo}
          onDismiss={() => setImportToUndo(null)}
        />
      )}
    </Screen>
  );
}

export function BinImportScreen() {
  const {t} = useTranslation();

  return (
    <OrganisationLoader title={t('binImport.title')}>
      {organisation => <BinImports orgId={organisation.id} />}
    </OrganisationLoader>
  );
}
