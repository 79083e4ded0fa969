import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, spacing} from '../../theme';

// The points follow RewardBadge's tick, and the whole reward lasts one second.
const DELAY_MS = 650;
const DURATION_MS = 350;

export function PointsPill({icon, color, label}) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useAnnouncement(label);

  useEffect(() => {
    opacity.set(withDelay(DELAY_MS, withTiming(1, {duration: DURATION_MS})));
  }, [opacity]);

  return (
    <Animated.View style={[styles.pill, animatedStyle]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="title" color={color} style={styles.label}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1},
});
