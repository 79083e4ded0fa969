import {StyleSheet} from 'react-native';
import {useServices} from '../hooks/useServices';
import {colors, mapStyle} from '../theme';

/** The dark, north-up map that fills its parent. Props and `ref` go to MapView. */
export function AppMap(mapProps) {
  const {MapView} = useServices().maps;

  return (
    <MapView
      customMapStyle={mapStyle}
      loadingBackgroundColor={colors.mapLand}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
