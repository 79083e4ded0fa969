import {getDistanceMeters} from '@tidypin/domain';
import {useSelector} from 'react-redux';
import {useMapViewport} from '../../../hooks/useMapViewport';
import {usePosition} from '../../../hooks/usePosition';
import {selectPreferences} from '../../../store/preferencesSlice';
import {selectProfile} from '../../../store/sessionSlice';
import {getRegionAround} from '../../../utils/coordinates';
import {getCountryRegion} from '../../../utils/countryRegions';
import {MAX_STREET_ZOOM_RADIUS_METERS} from './searchRadii';
import {useInitialLocationRequest} from './useInitialLocationRequest';
import {useNearbyLayer} from './useNearbyLayer';
import {useSearchCenter} from './useSearchCenter';
import {useStablePosition} from './useStablePosition';
import {useViewportLayer} from './useViewportLayer';

const CIRCLE_MARGIN_SCALE = 1.1;

// Below this fraction of the search radius, the viewport has a finer grid than the circle.
const DETAIL_RADIUS_FRACTION = 0.6;

/** The state of Around Me. listedLayer names the layer whose list is open, if any. */
export function useAroundMe(listedLayer) {
  const {radiusMeters, isBinLayerVisible} = useSelector(selectPreferences);
  const countryCode = useSelector(state => selectProfile(state)?.countryCode);
  const location = usePosition();
  useInitialLocationRequest(location.permission);
  const {center, origin, isAwaitingFix, setChosenCenter} =
    useSearchCenter(location);

  const getCircleRegion = position =>
    getRegionAround(position, radiusMeters * CIRCLE_MARGIN_SCALE);
  // A short walk moves the circle and leaves the camera where the user put it.
  const cameraCenter = useStablePosition(center, radiusMeters / 2);
  const viewport = useMapViewport(
    cameraCenter
      ? getCircleRegion(cameraCenter)
      : getCountryRegion(countryCode),
  );

  const layers = {
    reports: useNearbyLayer('reports', center, {isPaused: isAwaitingFix}),
    bins: useNearbyLayer('bins', center, {isPaused: listedLayer !== 'bins'}),
    incidents: useNearbyLayer('incidents', center, {isPaused: isAwaitingFix}),
  };

  const needsDetail = ({summary}) =>
    !isAwaitingFix &&
    summary.cells.length > 0 &&
    viewport.radiusMeters < radiusMeters * DETAIL_RADIUS_FRACTION;
  const areBinsVisible =
    isBinLayerVisible && viewport.radiusMeters <= MAX_STREET_ZOOM_RADIUS_METERS;
  const {reports, bins, incidents} = layers;
  const {box} = viewport;
  const mapLayers = {
    reports: useViewportLayer(reports, box, needsDetail(reports)),
    bins: useViewportLayer(bins, box, areBinsVisible && !isAwaitingFix),
    incidents: useViewportLayer(incidents, box, needsDetail(incidents)),
  };

  // With a position, looking around inside the circle is not a request to leave it.
  const minOffsetMeters = location.position ? radiusMeters : radiusMeters / 4;
  const canSearchViewport = center
    ? getDistanceMeters(center, viewport.center) > minOffsetMeters
    : !isAwaitingFix;

  function recenterMap() {
    setChosenCenter(null);
    viewport.moveTo(getCircleRegion(location.position));
  }

  return {
    location,
    origin,
    isAwaitingFix,
    viewport,
    layers,
    mapLayers,
    areBinsVisible,
    queries: [reports, incidents, ...Object.values(mapLayers)].map(
      layer => layer.query,
    ),
    canSearchViewport,
    searchViewport: () => setChosenCenter(viewport.center),
    recenterMap,
  };
}
