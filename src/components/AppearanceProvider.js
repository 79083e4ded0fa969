import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {useServices} from '../hooks/useServices';
import {createI18n} from '../i18n/createI18n';
import {findSupportedLanguage} from '../i18n/languages';
import {selectPreferences} from '../store/preferencesSlice';
import {paperTheme} from '../theme';

/** Provides the translations and Paper's theme. */
export function AppearanceProvider({children}) {
  const {locale} = useServices();
  const chosenLanguage = useSelector(
    state => selectPreferences(state).language,
  );
  const language =
    chosenLanguage ?? findSupportedLanguage(locale.getPreferredLanguages());
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </I18nextProvider>
  );
}
