import {useEffect, useEffectEvent} from 'react';
import {useSelector, useStore} from 'react-redux';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../hooks/useServices';
import {useUpdateProfileMutation} from '../../store/accountsApi';
import {selectIsOnline} from '../../store/deviceSlice';
import {selectProfile} from '../../store/sessionSlice';

/** Stores the PushChannel's token on the profile, or null without the permission. It never asks for it. */
export function usePushToken() {
  const {pushChannel} = useServices();
  const store = useStore();
  const isOnline = useSelector(selectIsOnline);
  const {status, isGranted} = usePermission('notifications');
  const [updateProfile] = useUpdateProfileMutation();

  const syncPushToken = useEffectEvent(async () => {
    const pushToken = isGranted ? await pushChannel.register() : null;
    const profile = selectProfile(store.getState());
    if (profile && !profile.isSuspended && profile.pushToken !== pushToken) {
      updateProfile({pushToken});
    }
  });

  useEffect(() => {
    if (isOnline && status !== 'unknown') {
      syncPushToken();
    }
  }, [isOnline, status]);
}
