import {getNextStatuses} from '@tidypin/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecord} from '../../../components/MissingRecord';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useSubscription} from '../../../hooks/useSubscription';
import {subscribeToOrganisation} from '../../../services/firebase/organisations';
import {DecisionButtons} from './DecisionButtons';
import {OrganisationSummary} from './OrganisationSummary';

export function OrganisationReviewScreen({route}) {
  const {orgId} = route.params;
  const {t} = useTranslation();
  const query = useSubscription(
    useCallback(
      (firebase, observer) =>
        subscribeToOrganisation(firebase, orgId, observer),
      [orgId],
    ),
  );
  const organisation = query.data;
  const canDecide =
    Boolean(organisation) && getNextStatuses(organisation).length > 0;

  return (
    <Screen
      title={t('common.menu.organisation')}
      footer={
        canDecide && (
          <DecisionButtons
            key={organisation.status}
            organisation={organisation}
          />
        )
      }>
      <QueryView query={query} skeletonShape="panels">
        {() =>
          organisation ? (
            <OrganisationSummary organisation={organisation} />
          ) : (
            <MissingRecord />
          )
        }
      </QueryView>
    </Screen>
  );
}
