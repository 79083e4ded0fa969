import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

function getInitials(name) {
  // Destructuring a string yields whole code points, so an emoji is not split.
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter);
  return initials.join('').toUpperCase();
}

/** Shows the initials of `name`, or a silhouette without one. */
export function Avatar({name, size = 40, color = colors.secondary}) {
  const textSize = {fontSize: size * 0.34, lineHeight: size * 0.5};
  return (
    <View aria-hidden style={[styles.base, {width: size, height: size}]}>
      <View style={[styles.tint, {backgroundColor: applyOpacity(color, 0.18)}]}>
        {name ? (
          <AppText
            weight="bold"
            color={color}
            allowFontScaling={false}
            style={textSize}>
            {getInitials(name)}
          </AppText>
        ) : (
          <Icon name="account" size={size * 0.55} color={color} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An opaque base keeps the initials' contrast the same on every background.
  base: {borderRadius: radii.round, backgroundColor: colors.overlay},
  tint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
