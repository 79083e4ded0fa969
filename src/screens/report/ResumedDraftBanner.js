import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner';
import {useConfirm} from '../../hooks/useConfirm';
import {startDraft} from '../../store/draftThunks';

export function ResumedDraftBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function restartDraft() {
    const isConfirmed = await confirm({
      title: t('report.draft.startOverTitle'),
      message: t('report.draft.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(startDraft());
    }
  }

  return (
    <Banner
      icon="file-edit-outline"
      message={t('report.draft.resumed')}
      actionLabel={t('report.draft.startOver')}
      onAction={restartDraft}
    />
  );
}
