import {
  MAX_ORGANISATION_CONTACT_LENGTH,
  MAX_ORGANISATION_NAME_LENGTH,
  MIN_ORGANISATION_CONTACT_LENGTH,
  MIN_ORGANISATION_NAME_LENGTH,
  ORGANISATION_TYPES,
} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {FormTextField} from '../../../components/FormTextField';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useOwnOrganisation} from '../../../hooks/useOwnOrganisation';
import {useApplyForOrganisationMutation} from '../../../store/organisationsApi';
import {getLengthRules} from '../../../utils/validationRules';
import {SegmentedField} from '../forms/SegmentedField';
import {TerritoryField} from './TerritoryField';

/** A new application, or the correction of a rejected one. */
export function ApplicationScreen() {
  const {t} = useTranslation();
  const organisation = useOwnOrganisation().data;
  const {control, handleSubmit, setFocus, formState} = useForm({
    defaultValues: {
      name: organisation?.name ?? '',
      type: organisation?.type ?? ORGANISATION_TYPES[0],
      contact: organisation?.contact ?? '',
      territoryBBox: organisation?.territoryBBox ?? null,
    },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const [applyForOrganisation] = useApplyForOrganisationMutation();

  const action = useAsyncAction(async application => {
    await applyForOrganisation(application).unwrap();
    closeScreen();
  });

  return (
    <Screen
      title={t('organisation.application.title')}
      footer={
        <SubmitButton
          action={action}
          icon="send"
          label={t('organisation.application.submit')}
          onPress={handleSubmit(action.run)}
        />
      }>
      <ScrollContent>
        {Boolean(organisation?.statusReason) && (
          <Banner
            tone="warning"
            title={t('organisation.application.reason')}
            message={organisation.statusReason}
          />
        )}
        <SegmentedField
          control={control}
          name="type"
          label={t('organisation.form.type')}
          options={ORGANISATION_TYPES.map(value => ({
            value,
            label: t(`organisation.types.${value}`),
          }))}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('organisation.application.name')}
          rules={getLengthRules(
            t,
            MIN_ORGANISATION_NAME_LENGTH,
            MAX_ORGANISATION_NAME_LENGTH,
          )}
          maxLength={MAX_ORGANISATION_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('contact')}
        />
        <FormTextField
          control={control}
          name="contact"
          label={t('organisation.application.contact')}
          hint={t('organisation.application.contactHint')}
          rules={getLengthRules(
            t,
            MIN_ORGANISATION_CONTACT_LENGTH,
            MAX_ORGANISATION_CONTACT_LENGTH,
          )}
          maxLength={MAX_ORGANISATION_CONTACT_LENGTH}
          autoCapitalize="none"
          autoComplete="email"
          keyboardType="email-address"
          returnKeyType="done"
        />
        <TerritoryField control={control} />
      </ScrollContent>
    </Screen>
  );
}
