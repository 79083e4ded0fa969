import {MAX_DISPLAY_NAME_LENGTH} from '@tidypin/domain';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CountrySheet} from '../../components/CountrySheet';
import {FormTextField} from '../../components/FormTextField';
import {LanguageSheet} from '../../components/LanguageSheet';
import {SelectField} from '../../components/SelectField';
import {useFormatters} from '../../hooks/useFormatters';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {
  getDisplayNameRules,
  getRequiredRules,
} from '../../utils/validationRules';
import {ConsentField} from './ConsentField';

export function ProfileFields({control}) {
  const {t, i18n} = useTranslation();
  const {formatCountry} = useFormatters();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const {field: countryField, fieldState: countryState} = useController({
    control,
    name: 'countryCode',
    rules: getRequiredRules(t),
  });
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('common.displayName')}
        hint={t('auth.displayNameHint')}
        rules={getDisplayNameRules(t)}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        ref={countryField.ref}
        label={t('common.country')}
        valueText={countryField.value && formatCountry(countryField.value)}
        placeholder={t('common.choose')}
        error={countryState.error?.message}
        onPress={() => setVisibleSheet('country')}
      />
      <SelectField
        label={t('common.language')}
        valueText={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setVisibleSheet('language')}
      />
      <ConsentField control={control} />
      <CountrySheet
        isVisible={visibleSheet === 'country'}
        onDismiss={closeSheet}
        value={countryField.value}
        onChange={countryField.onChange}
      />
      <LanguageSheet
        isVisible={visibleSheet === 'language'}
        onDismiss={closeSheet}
      />
    </>
  );
}
