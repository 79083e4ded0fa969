import {LANGUAGES} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {LANGUAGE_NAMES} from '../i18n/languages';
import {updatePreferences} from '../store/preferencesSlice';
import {OptionSheet} from './OptionSheet';

const OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

/** Switches this phone's language at once, offline too, then calls onChange(language). */
export function LanguageSheet({isVisible, onDismiss, onChange}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();

  function handleChange(language) {
    dispatch(updatePreferences({language}));
    onChange?.(language);
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('common.language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={handleChange}
    />
  );
}
