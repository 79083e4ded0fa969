import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {spacing} from '../../../theme';

export function BinActions({isDisabled}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('organisation.bins.import')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('BinImport')}
        style={styles.button}
      />
      <Button
        icon="plus"
        label={t('organisation.bins.add')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('BinForm')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
