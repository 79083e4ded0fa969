import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {colors, getFontStyle, textVariants} from '../theme';

const HEADING_VARIANTS = ['display', 'heading', 'title'];

// Large type needs less magnification, as in both platforms' own scaling.
const MAX_FONT_SCALES = {display: 1.4, heading: 1.6};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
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
