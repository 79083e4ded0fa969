import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useGetPublicProfileQuery} from '../store/accountsApi';
import {selectIsOnline} from '../store/deviceSlice';
import {useCachedResult} from './useCachedResult';

const MAX_NAME_AGE_SECONDS = 300;
const RETRY_DELAY_MS = 5000;

function useRetryAfterFailure({isError, error, requestId, refetch}) {
  const shouldRetry = isError && error.isTransient;

  useEffect(() => {
    if (!shouldRetry) {
      return undefined;
    }
    const timer = setTimeout(refetch, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldRetry, requestId, refetch]);
}

/** Returns a user's name: "Anonymous" for a null or deleted user, "" while it loads. */
export function useDisplayName(userId) {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const result = useGetPublicProfileQuery(userId, {
    skip: !userId || !isOnline,
    refetchOnMountOrArgChange: MAX_NAME_AGE_SECONDS,
  });
  const {data: profile} = useCachedResult(result, `publicProfile/${userId}`);
  useRetryAfterFailure(result);

  if (!userId || profile === null) {
    return t('common.anonymous');
  }
  // Unlike isError, `error` stays set during a retry.
  return (
    profile?.displayName ??
    (result.error || !isOnline ? t('common.member') : '')
  );
}
