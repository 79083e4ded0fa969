import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {colors, spacing} from '../theme';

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
