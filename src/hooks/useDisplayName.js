import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useGetPublicProfileQuery} from '../store/accountsApi';
import {selectIsOnline} from '../store/deviceSlice';
import {useCachedResult} from './useCachedResult';

const MAX_NAME_AGE_SECONDS = 300;

/** Returns a user's name: "Anonymous" for a null or deleted user, "" while it loads. */
export function useDisplayName(userId) {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const result = useGetPublicProfileQuery(userId, {
    skip: !userId || !isOnline,
    refetchOnMountOrArgChange: MAX_NAME_AGE_SECONDS,
  });
  const {data: profile} = useCachedResult(result, `publicProfile/${userId}`);

  if (!userId || profile === null) {
    return t('common.anonymous');
  }
  return (
    profile?.displayName ??
    (result.isError || !isOnline ? t('common.member') : '')
  );
}
