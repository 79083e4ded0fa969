import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/useServices';
import {applyOpacity, colors, radii, spacing} from '../theme';
import {getRegionAround, toCoordinate, toPosition} from '../utils/coordinates';
import {AppMap} from './AppMap';
import {IconButton} from './IconButton';
import {MapMarker} from './MapMarker';
import {Pin} from './Pin';

const STREET_RADIUS_METERS = 120;
const MIN_CIRCLE_RADIUS_METERS = 8;

/** Shows the user's position. Unlike a marker, a circle lets a tap through to the map. */
function AccuracyCircle({position}) {
  const {Circle} = useServices().maps;

  return (
    <Circle
      center={toCoordinate(position)}
      radius={Math.max(position.accuracyMeters, MIN_CIRCLE_RADIUS_METERS)}
      fillColor={applyOpacity(colors.secondary, 0.3)}
      strokeColor={colors.secondary}
      strokeWidth={2}
    />
  );
}

/**
 * A map on which the user taps or drags to set `value`, a `{lat, lon}` or null. It opens on
 * fallbackRegion while there is no pin. `children` are extra map layers.
 */
export function PinPicker({
  value,
  onChange,
  icon,
  color,
  userPosition,
  fallbackRegion,
  style,
  children,
}) {
  const {t} = useTranslation();
  const mapRef = useRef(null);
  const touchedPosition = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const {lat, lon} = value ?? {};

  // The map follows a pin that GPS placed, and stays still under the user's finger.
  useEffect(() => {
    const isTouched =
      touchedPosition.current?.lat === lat &&
      touchedPosition.current?.lon === lon;
    if (isMapReady && lat !== undefined && !isTouched) {
      mapRef.current.animateToRegion(
        getRegionAround({lat, lon}, STREET_RADIUS_METERS),
      );
    }
  }, [isMapReady, lat, lon]);

  function handleTouch(event) {
    // A press on the pin bubbles to the map with the pin's own coordinate.
    if (event.nativeEvent.action === 'marker-press') {
      return;
    }
    touchedPosition.current = toPosition(event.nativeEvent.coordinate);
    onChange(touchedPosition.current);
  }

  function moveToUser() {
    onChange({lat: userPosition.lat, lon: userPosition.lon});
    mapRef.current.animateToRegion(
      getRegionAround(userPosition, STREET_RADIUS_METERS),
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <AppMap
        ref={mapRef}
        accessibilityLabel={t('common.location.pinMap')}
        initialRegion={
          value ? getRegionAround(value, STREET_RADIUS_METERS) : fallbackRegion
        }
        onMapReady={() => setIsMapReady(true)}
        onPress={handleTouch}
        onPoiClick={handleTouch}>
        {children}
        {userPosition && <AccuracyCircle position={userPosition} />}
        {value && (
          <MapMarker
            key={icon + color}
            position={value}
            label={t('common.location.pin')}
            anchor="bottom"
            zIndex={1}
            draggable
            onDragEnd={handleTouch}>
            <Pin icon={icon} color={color} size={52} />
          </MapMarker>
        )}
      </AppMap>
      {userPosition && (
        <IconButton
          isFloating
          icon="crosshairs-gps"
          label={t('common.location.useMyPosition')}
          onPress={moveToUser}
          style={styles.locateButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 240,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  locateButton: {position: 'absolute', bottom: spacing.md, end: spacing.md},
});
