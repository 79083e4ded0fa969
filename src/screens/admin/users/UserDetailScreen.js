import {useTranslation} from 'react-i18next';
import {MissingRecord} from '../../../components/MissingRecord';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetUserDetailsQuery} from '../../../store/adminApi';
import {UserActions} from './UserActions';
import {UserSummary} from './UserSummary';

export function UserDetailScreen({route}) {
  const {t} = useTranslation();
  const query = useQueryState(useGetUserDetailsQuery(route.params.userId));

  return (
    <Screen title={t('admin.moderation.targets.user')}>
      {query.error?.reason === 'not-found' ? (
        <MissingRecord />
      ) : (
        <QueryView query={query} skeletonShape="panels">
          {user => (
            <ScrollContent onRefresh={query.refetch}>
              <UserSummary user={user} />
              <UserActions user={user} />
            </ScrollContent>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
