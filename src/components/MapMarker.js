import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/useServices';
import {sizes} from '../theme';
import {toCoordinate} from '../utils/coordinates';

const DRAW_DURATION_MS = 500;

const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};

/**
 * The map redraws a marker on every frame while it tracks view changes, so tracking stops once the
 * children are drawn. Give the marker a new `key` when they change.
 */
export function MapMarker({
  position,
  label,
  anchor = 'center',
  children,
  ...markerProps
}) {
  const {Marker} = useServices().maps;
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={ANCHORS[anchor]}
      tracksViewChanges={!isDrawn}
      accessibilityRole={markerProps.onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      {...markerProps}>
      <View collapsable={false} style={[styles.target, styles[anchor]]}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
  },
  center: {justifyContent: 'center'},
  bottom: {justifyContent: 'flex-end'},
});
