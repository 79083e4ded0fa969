import {useNavigation} from '@react-navigation/native';
import {isApplication} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetMembersQuery} from '../../../store/organisationsApi';
import {OrganisationLoader} from '../OrganisationLoader';
import {InvitationsCard} from './InvitationsCard';
import {LeaveButton} from './LeaveButton';
import {MemberList} from './MemberList';

function getLeaveVariant(organisation, members) {
  if (isApplication(organisation)) {
    return 'withdraw';
  }
  return members.length === 1 ? 'dissolve' : 'leave';
}

function Members({organisation}) {
  const navigation = useNavigation();
  const query = useQueryState(useGetMembersQuery({orgId: organisation.id}));

  return (
    <QueryView query={query}>
      {({members, invitations}) => (
        <ScrollContent onRefresh={query.refetch}>
          {organisation.verified && (
            <InvitationsCard
              organisationName={organisation.name}
              invitations={invitations}
            />
          )}
          <MemberList
            members={members}
            applicantId={organisation.applicantId}
          />
          <LeaveButton
            variant={getLeaveVariant(organisation, members)}
            onLeft={() => navigation.popTo('Main', {screen: 'Organisation'})}
          />
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function MembersScreen() {
  const {t} = useTranslation();
  const title = t('organisation.members.title');

  return (
    <OrganisationLoader title={title}>
      {organisation => (
        <Screen title={title}>
          <Members organisation={organisation} />
        </Screen>
      )}
    </OrganisationLoader>
  );
}
