import {StyleSheet, View} from 'react-native';
import {colors, floatingShadow, radii} from '../theme';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** isFloating draws the dark disc used above maps and photos. */
export function IconButton({
  icon,
  label,
  color = colors.text,
  isFloating,
  isDisabled,
  badgeCount = 0,
  onPress,
  style,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}>
      <Icon name={icon} color={isDisabled ? colors.outline : color} />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: {...floatingShadow, backgroundColor: colors.surface},
  badge: {position: 'absolute', top: 0, end: 0},
});
