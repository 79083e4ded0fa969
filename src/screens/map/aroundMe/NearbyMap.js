import {useTranslation} from 'react-i18next';
import {AppMap} from '../../../components/AppMap';
import {UserPositionMarker} from '../../../components/UserPositionMarker';
import {useServices} from '../../../hooks/useServices';
import {applyOpacity, colors, radii} from '../../../theme';
import {toCoordinate} from '../../../utils/coordinates';
import {LayerMarkers} from './LayerMarkers';

/** The padding keeps the camera's centre and Google's logo clear of the toolbar and the panel. */
export function NearbyMap({aroundMe, topPadding}) {
  const {t} = useTranslation();
  const {Circle} = useServices().maps;
  const {viewport, layers, location, areBinsVisible} = aroundMe;
  const {search} = layers.reports;

  return (
    <AppMap
      {...viewport.mapProps}
      accessibilityLabel={t('map.mapLabel')}
      mapPadding={{top: topPadding, bottom: radii.sheet, left: 0, right: 0}}>
      {search && (
        <Circle
          center={toCoordinate(search.center)}
          radius={search.radiusMeters}
          strokeWidth={1.5}
          strokeColor={applyOpacity(colors.primary, 0.45)}
          fillColor={applyOpacity(colors.primary, 0.04)}
        />
      )}
      {location.position && <UserPositionMarker position={location.position} />}
      {areBinsVisible && <LayerMarkers aroundMe={aroundMe} layer="bins" />}
      <LayerMarkers aroundMe={aroundMe} layer="incidents" />
      <LayerMarkers aroundMe={aroundMe} layer="reports" />
    </AppMap>
  );
}
