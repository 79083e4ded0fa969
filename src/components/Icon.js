import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {I18nManager, StyleSheet} from 'react-native';
import {colors, sizes} from '../theme';

const DIRECTIONAL_ICONS = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'format-list-checks',
  'logout',
  'send',
  'sort-variant',
  'undo-variant',
];

/** A decorative Material Design icon; the control that holds it has the label. */
export function Icon({name, size = sizes.icon, color = colors.text}) {
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[{lineHeight: size}, isMirrored && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
