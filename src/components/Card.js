import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';

export function Card({title, caption, children, style}) {
  return (
    <View style={[styles.card, style]}>
      {Boolean(title) && (
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color={colors.textMuted}>
              {caption}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
});
