import {useTranslation} from 'react-i18next';
import {useGetPublicProfileQuery} from '../store/accountsApi';

const MAX_NAME_AGE_SECONDS = 300;

/** Returns a user's name: "Anonymous" for a null or deleted user, "" while it loads. */
export function useDisplayName(userId) {
  const {t} = useTranslation();
  const {currentData: profile, isError} = useGetPublicProfileQuery(userId, {
    skip: !userId,
    refetchOnMountOrArgChange: MAX_NAME_AGE_SECONDS,
  });

  if (!userId || profile === null) {
    return t('common.anonymous');
  }
  return profile?.displayName ?? (isError ? t('common.member') : '');
}
