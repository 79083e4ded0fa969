import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useQueryState} from '../../hooks/useQueryState';
import {usePreviewBinImportQuery} from '../../store/binImportsApi';
import {spacing} from '../../theme';
import {PreviewSummary} from './PreviewSummary';
import {RejectedRowCard} from './RejectedRowCard';

export function PreviewStep({header, file, mapping, kind, onImport, onClose}) {
  const {t} = useTranslation();
  const query = useQueryState(
    usePreviewBinImportQuery({uri: file.uri, mapping}),
  );
  const bins = query.data?.bins;

  const footer =
    bins?.length === 0 ? (
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    ) : (
      <Button
        label={
          bins
            ? t('binImport.preview.import', {count: bins.length})
            : t('binImport.title')
        }
        isDisabled={!bins || query.isOffline}
        onPress={() => onImport(bins)}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {preview => (
          <FlashList
            data={preview.rejectedRows}
            keyExtractor={row => String(row.rowNumber)}
            renderItem={({item}) => <RejectedRowCard row={item} />}
            ListHeaderComponent={
              <PreviewSummary
                preview={preview}
                fileName={file.fileName}
                kind={kind}
              />
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, paddingTop: spacing.md},
});
