import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {SubmitButton} from '../../../components/SubmitButton';

/** The save button of a bin or incident, disabled unless the organisation is verified. */
export function SaveFooter({organisation, form, action, label}) {
  const {t} = useTranslation();

  return (
    <>
      {!organisation.verified && (
        <Banner
          tone="warning"
          message={t(`organisation.statuses.${organisation.status}`)}
        />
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
