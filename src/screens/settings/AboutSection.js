import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useServices} from '../../hooks/useServices';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useWrappableEmail} from '../../hooks/useWrappableEmail';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {appVersion, operatorName, operatorEmail} = useServices().config;
  const emailText = useWrappableEmail(operatorEmail);

  function openDocument(documentName) {
    navigation.navigate('LegalDocument', {documentName});
  }

  async function openMailApp() {
    try {
      await Linking.openURL(`mailto:${operatorEmail}`);
    } catch {
      showSnackbar(t('settings.noMailApp', {email: operatorEmail}));
    }
  }

  return (
    <RowGroup title={t('settings.sections.about')}>
      <ListRow
        icon="shield-lock-outline"
        title={t('legal.privacy.title')}
        onPress={() => openDocument('privacy')}
      />
      <ListRow
        icon="file-document-outline"
        title={t('legal.terms.title')}
        onPress={() => openDocument('terms')}
      />
      <ListRow
        icon="email-outline"
        title={t('settings.contact', {name: operatorName})}
        description={emailText}
        onPress={openMailApp}
      />
      <ListRow
        icon="information-outline"
        title={t('settings.version')}
        description={appVersion}
      />
    </RowGroup>
  );
}
