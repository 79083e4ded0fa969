import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../components/AppText';
import {Badge} from '../components/Badge';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {applyOpacity, colors, radii, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';

export function SideMenuItem({item, isActive, onPress}) {
  const {t} = useTranslation();
  const badgeCount = useSelector(state => item.selectBadgeCount?.(state) ?? 0);
  const color = isActive ? colors.primary : colors.text;
  const label = t(item.labelKey);

  return (
    <Touchable
      role="menuitem"
      label={joinDetails(
        label,
        badgeCount > 0 && t(item.badgeLabelKey, {total: badgeCount}),
      )}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}>
      <Icon name={item.icon} color={color} />
      <AppText variant="title" color={color} style={styles.label}>
        {label}
      </AppText>
      <Badge count={badgeCount} icon={item.badgeIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  active: {backgroundColor: applyOpacity(colors.primary, 0.16)},
  label: {flex: 1},
});
