import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '../../components/Icon';
import {applyOpacity, colors, radii} from '../../theme';

const RING_DURATION_MS = 700;
const ICON_DELAY_MS = 150;

/** An expanding ring and a springing icon. Reanimated skips both under the system's reduced motion. */
export function RewardBadge({icon, color, size}) {
  const ringScale = useSharedValue(0.4);
  const iconScale = useSharedValue(0);

  useEffect(() => {
    ringScale.set(withTiming(1, {duration: RING_DURATION_MS}));
    iconScale.set(
      withDelay(
        ICON_DELAY_MS,
        withSpring(1, {duration: 450, dampingRatio: 0.45}),
      ),
    );
  }, [ringScale, iconScale]);

  const ringStyle = useAnimatedStyle(() => ({
    transform: [{scale: ringScale.get()}],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{scale: iconScale.get()}],
  }));
  const getDiscStyle = (scale, opacity) => [
    styles.disc,
    {
      width: size * scale,
      height: size * scale,
      backgroundColor: applyOpacity(color, opacity),
    },
  ];

  return (
    <View style={getDiscStyle(1, 0)}>
      <Animated.View style={[getDiscStyle(1, 0.12), styles.ring, ringStyle]}>
        <View style={getDiscStyle(0.78, 0.2)} />
      </Animated.View>
      <Animated.View style={[getDiscStyle(0.6, 1), iconStyle]}>
        <Icon
          name={icon}
          size={Math.round(size * 0.3)}
          color={colors.onPrimary}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  ring: {position: 'absolute'},
});
