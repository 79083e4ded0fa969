import {useId} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/** Tints its parent with `color`, fading from the start edge or, if isRadial, from the centre. */
export function GradientFill({color, opacity = 0.28, isRadial}) {
  const gradientId = useId();
  const [x1, x2] = I18nManager.isRTL ? ['1', '0.2'] : ['0', '0.8'];
  const stops = [
    <Stop key="start" offset="0" stopColor={color} stopOpacity={opacity} />,
    <Stop key="end" offset="1" stopColor={color} stopOpacity={0} />,
  ];

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          {isRadial ? (
            <RadialGradient id={gradientId}>{stops}</RadialGradient>
          ) : (
            <LinearGradient id={gradientId} x1={x1} y1="0" x2={x2} y2="0.3">
              {stops}
            </LinearGradient>
          )}
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
