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
  const showConflict = useEffectEvent(stageType =>
    showSnackbar(t(`contributions.conflicts.${stageType}`)),
  );

  useEffect(() => {
    store.dispatch(deleteOrphanedPhotos());
    return startQueueRunner({
      store,
      services,
      userId,
      onConflict: stageType => showConflict(stageType),
    });
  }, [store, services, userId]);
}
