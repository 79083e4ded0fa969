import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../theme';
import {openAboveMenu} from './openAboveMenu';

export function ReportAnotherButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <TextButton
      icon="camera-plus-outline"
      label={t('report.sent.another')}
      onPress={() => openAboveMenu(navigation, 'TrashFound')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginTop: -spacing.xs, marginBottom: -spacing.md},
});
