import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useUndoBinImportMutation} from '../../store/binImportsApi';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {BatchProgress} from './BatchProgress';
import {useBatchedAction} from './useBatchedAction';

export function UndoImportSheet({binImport, onDismiss}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [undoBinImport] = useUndoBinImportMutation();
  const {id, fileName, importedCount} = binImport;

  const undoAction = useBatchedAction(async processedCount => {
    const {deletedCount, isDone} = await undoBinImport(id).unwrap();
    if (isDone) {
      showSnackbar(t('binImport.undo.done'));
      onDismiss();
    }
    return {processedCount: processedCount + deletedCount, isDone};
  });

  return (
    <Sheet
      isVisible
      title={t('binImport.undo.title')}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          action={undoAction}
          variant="danger"
          label={t('binImport.undo.confirm')}
        />
      }>
      <AppText variant="label">
        {joinDetails(fileName, t('map.counts.bins', {count: importedCount}))}
      </AppText>
      <AppText color={colors.textMuted}>{t('binImport.undo.message')}</AppText>
      {undoAction.isPending && (
        <BatchProgress
          label={t('binImport.undo.confirm')}
          processedCount={undoAction.progress.processedCount}
          totalCount={importedCount}
        />
      )}
    </Sheet>
  );
}
