import {Pressable, StyleSheet} from 'react-native';
import {sizes} from '../theme';

/** The base of every control: a role, a label, a 48-point target and press feedback. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.65},
});
