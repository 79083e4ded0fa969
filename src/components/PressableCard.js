import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

/** A list card that lays its children out in a row. */
export function PressableCard({label, onPress, children}) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={rowCardStyles.card}>
      {children}
    </Touchable>
  );
}

export const rowCardStyles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
