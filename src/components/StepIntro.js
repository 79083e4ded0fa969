import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';

export function StepIntro({title, description}) {
  return (
    <View style={styles.container}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textMuted}>{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
