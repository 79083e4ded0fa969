import {MAX_STATUS_REASON_LENGTH} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/FormTextField';
import {Sheet} from '../../../components/Sheet';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useReviewOrganisationMutation} from '../../../store/adminApi';
import {colors} from '../../../theme';
import {getRequiredRules} from '../../../utils/validationRules';

/** Asks for the reason to give an organisation `status`, 'rejected' or 'revoked'. Closing keeps the text. */
export function RefusalSheet({isVisible, onDismiss, orgId, status}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {control, handleSubmit} = useForm({defaultValues: {reason: ''}});
  const [reviewOrganisation] = useReviewOrganisationMutation();
  const title = t(`admin.organisations.refusals.${status}`);

  const action = useAsyncAction(async ({reason}) => {
    await reviewOrganisation({orgId, status, reason}).unwrap();
    onDismiss();
    showSnackbar(t(`organisation.statuses.${status}`));
  });

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={title}
      footer={
        <SubmitButton
          action={action}
          variant="danger"
          label={title}
          onPress={handleSubmit(action.run)}
        />
      }>
      <AppText color={colors.textMuted}>
        {t(`admin.organisations.refusalHelp.${status}`)}
      </AppText>
      <FormTextField
        control={control}
        name="reason"
        label={t('admin.moderation.reason')}
        rules={getRequiredRules(t)}
        maxLength={MAX_STATUS_REASON_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
