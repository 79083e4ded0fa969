import {INVITATION_CODE_LENGTH, normalizeInvitationCode} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormTextField';
import {Sheet} from '../../../components/Sheet';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRedeemInvitationMutation} from '../../../store/organisationsApi';

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITATION_CODE_LENGTH}}$`);

/** Redeems an invitation code. The new membership then replaces the screen that holds this sheet. */
export function JoinSheet({isVisible, onDismiss}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({defaultValues: {code: ''}});
  const [redeemInvitation] = useRedeemInvitationMutation();
  const action = useAsyncAction(({code}) => redeemInvitation(code).unwrap());
  const submitCode = handleSubmit(action.run);

  const validateCode = code =>
    CODE_PATTERN.test(normalizeInvitationCode(code)) ||
    t('organisation.join.codeFormat', {length: INVITATION_CODE_LENGTH});

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('organisation.join.title')}
      footer={
        <SubmitButton
          action={action}
          label={t('organisation.join.submit')}
          onPress={submitCode}
        />
      }>
      <FormTextField
        control={control}
        name="code"
        label={t('organisation.join.code')}
        hint={t('organisation.join.hint')}
        rules={{validate: validateCode}}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
      />
    </Sheet>
  );
}
