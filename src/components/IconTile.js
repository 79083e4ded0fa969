import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii} from '../theme';
import {Icon} from './Icon';

export function IconTile({icon, color = colors.primary, size = 40, isFilled}) {
  const backgroundColor = isFilled ? color : applyOpacity(color, 0.14);
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.56)}
        color={isFilled ? colors.onPrimary : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
