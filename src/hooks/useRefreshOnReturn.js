import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectForegroundCount, selectIsOnline} from '../store/deviceSlice';

/** Calls `refresh` when the screen regains focus, and on foreground or reconnection while focused. */
export function useRefreshOnReturn(refresh) {
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const foregroundCount = useSelector(selectForegroundCount);
  const hasMounted = useRef(false);
  const handleReturn = useEffectEvent(refresh);

  useEffect(() => {
    if (hasMounted.current && isFocused && isOnline) {
      handleReturn();
    }
    hasMounted.current = true;
  }, [isFocused, isOnline, foregroundCount]);
}
