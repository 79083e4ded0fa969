import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {
  colors,
  getFontStyle,
  MAX_FONT_SCALE,
  MAX_FONT_SCALES_BY_VARIANT,
  textVariants,
} from '../theme';

const HEADING_VARIANTS = ['display', 'heading', 'title'];

/** `variant` is a key of textVariants; `weight` overrides the variant's. */
export function AppText({
  variant = 'body',
  weight,
  color,
  isCentered,
  style,
  ...textProps
}) {
  const {i18n} = useTranslation();
  const {weight: defaultWeight, ...size} = textVariants[variant];
  const defaultColor = HEADING_VARIANTS.includes(variant)
    ? colors.heading
    : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        size,
        getFontStyle(weight ?? defaultWeight, i18n.language),
        {color: color ?? defaultColor},
        isCentered ? styles.centered : styles.start,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout; iOS does so only if it is explicit.
  start: {textAlign: 'left'},
  centered: {textAlign: 'center'},
});
