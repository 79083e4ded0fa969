import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {deleteOrphanedPhotos, startQueueRunner} from '../store/queue';
import {selectUserId} from '../store/sessionSlice';
import {useServices} from './useServices';
import {useSnackbar} from './useSnackbar';

/** Sends the signed-in user's upload queue for as long as the calling component is mounted. */
export function useQueueRunner() {
  const {t} = useTranslation();
  const store = useStore();
  const services = useServices();
  const userId = useSelector(selectUserId);
  const showSnackbar = useSnackbar();
  // Outside a screen, this is the navigation container.
  const navigation = useNavigation();
  const showConflict = useEffectEvent((stageType, reportId) => {
    const route = navigation.getCurrentRoute();
    // That screen states the conflict itself.
    if (route?.name !== 'CleanupSent' || route.params.reportId !== reportId) {
      showSnackbar(t(`contributions.conflicts.${stageType}`));
    }
  });

  useEffect(() => {
    store.dispatch(deleteOrphanedPhotos());
    return startQueueRunner({
      store,
      services,
      userId,
      onConflict: (stageType, reportId) => showConflict(stageType, reportId),
    });
  }, [store, services, userId]);
}
