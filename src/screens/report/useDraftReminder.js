import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useConfirm} from '../../hooks/useConfirm';
import {hasDraftContent, selectDraft} from '../../store/draftsSlice';

/** At launch, offers to continue a report that was left unsent. */
export function useDraftReminder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();

  const offerDraft = useEffectEvent(async () => {
    const isConfirmed = await confirm({
      icon: 'file-edit-outline',
      title: t('report.draft.reminderTitle'),
      message: t('report.draft.reminderMessage'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('TrashFound');
    }
  });

  useEffect(() => {
    if (hasDraftContent(selectDraft(store.getState()))) {
      offerDraft();
    }
  }, [store]);
}
