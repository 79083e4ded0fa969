import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii} from '../theme';
import {MapMarker} from './MapMarker';

export function UserPositionMarker({position}) {
  const {t} = useTranslation();

  return (
    <MapMarker
      position={position}
      label={t('common.location.yourPosition')}
      zIndex={0}>
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 15,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.secondary, 0.22),
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.heading,
    backgroundColor: colors.secondary,
  },
});
