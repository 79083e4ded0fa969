import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {SubmitButton} from '../../../components/SubmitButton';

/** The save button of a bin or incident. It repeats the first error, whose field may be off screen. */
export function SaveFooter({organisation, form, action, label}) {
  const {t} = useTranslation();
  const {errors, isSubmitted} = form.formState;
  const [firstError] = Object.values(errors);

  return (
    <>
      {!organisation.verified && (
        <Banner
          tone="warning"
          message={t(`organisation.statuses.${organisation.status}`)}
        />
      )}
      {isSubmitted && firstError && (
        <Banner tone="error" message={firstError.message} />
      )}
      <SubmitButton
        action={action}
        label={label}
        isDisabled={!organisation.verified}
        onPress={form.handleSubmit(action.run)}
      />
    </>
  );
}
