import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../theme';

export function BatchProgress({label, processedCount, totalCount}) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <ProgressBar
        label={label}
        fraction={processedCount / Math.max(totalCount, 1)}
      />
      <AppText variant="label" isCentered>
        {t('common.fraction', {value: processedCount, total: totalCount})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', gap: spacing.sm},
});
