import {getNextStatuses} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useReviewOrganisationMutation} from '../../../store/adminApi';
import {ActionButton} from '../ActionButton';
import {RefusalSheet} from './RefusalSheet';

export function DecisionButtons({organisation}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reviewOrganisation] = useReviewOrganisationMutation();
  const nextStatuses = getNextStatuses(organisation);
  const refusalStatus = nextStatuses.find(status => status !== 'verified');

  async function verifyOrganisation() {
    await reviewOrganisation({
      orgId: organisation.id,
      status: 'verified',
    }).unwrap();
    showSnackbar(t('admin.audit.actions.organisationVerified'));
  }

  return (
    <>
      {nextStatuses.includes('verified') && (
        <ActionButton
          variant="primary"
          icon="check-decagram-outline"
          label={t('admin.organisations.verify')}
          confirmation={{
            title: t('admin.organisations.verifyTitle', {
              name: organisation.name,
            }),
            message: t('admin.organisations.verifyHelp'),
          }}
          perform={verifyOrganisation}
        />
      )}
      {refusalStatus && (
        <>
          <Button
            variant="neutral"
            label={t(`admin.organisations.refusals.${refusalStatus}`)}
            onPress={() => setIsSheetVisible(true)}
          />
          <RefusalSheet
            isVisible={isSheetVisible}
            onDismiss={() => setIsSheetVisible(false)}
            orgId={organisation.id}
            status={refusalStatus}
          />
        </>
      )}
    </>
  );
}
