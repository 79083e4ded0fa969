import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const MAX_BADGE_COUNT = 99;

export function Badge({count, icon}) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={14} color={colors.onPrimary} />}
      <AppText
        variant="caption"
        weight="bold"
        color={colors.onPrimary}
        maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
