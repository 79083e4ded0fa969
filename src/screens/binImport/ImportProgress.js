import {useTranslation} from 'react-i18next';
import {ActionBanner} from '../../components/ActionBanner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme';
import {BatchProgress} from './BatchProgress';

function getStatus(t, {progress, error}) {
  if (progress.isDone) {
    return {
      icon: 'check-bold',
      title: t('binImport.progress.done', {count: progress.importedCount}),
      message: t('binImport.progress.doneHelp'),
    };
  }
  if (error) {
    return {
      icon: 'pause',
      color: colors.warning,
      title: t('binImport.progress.pausedTitle'),
      message: t('binImport.progress.pausedHelp'),
    };
  }
  return {
    icon: 'file-upload-outline',
    title: t('binImport.progress.title'),
    message: t('binImport.progress.help'),
  };
}

export function ImportProgress({action, bins, onDone}) {
  const {t} = useTranslation();
  const {progress, error} = action;
  const status = getStatus(t, action);
  useAnnouncement(status.title);

  const footer = progress.isDone ? (
    <Button label={t('common.done')} onPress={onDone} />
  ) : (
    <>
      <BatchProgress
        label={t('binImport.title')}
        processedCount={progress.processedCount}
        totalCount={bins.length}
      />
      <ActionBanner action={action} />
      {action.isPending && (
        <Button isLoading variant="secondary" label={status.title} />
      )}
      {error?.isTransient && (
        <Button label={t('common.tryAgain')} onPress={() => action.run(bins)} />
      )}
      {error && !error.isTransient && (
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onDone}
        />
      )}
    </>
  );

  return (
    <Screen title={t('binImport.title')} footer={footer}>
      <EmptyState {...status} />
    </Screen>
  );
}
