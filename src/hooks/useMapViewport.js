import {RADIANS_PER_DEGREE} from '@tidypin/domain';
import {useEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  containsBox,
  getLongitudeSpan,
  getRegionBox,
  getRegionLongitudeSpan,
  wrapLongitude,
} from '../utils/boundingBoxes';
import {getRegionAround} from '../utils/coordinates';
import {getClusterRadius, TILE_SIZE} from '../utils/geoSearch/clusters';

const BOX_SCALE = 1.3;
const MAX_BOX_SCALE = 2.2;
const CLUSTER_MARGIN_SCALE = 1.3;
const MIN_ZOOM_FACTOR = 2.5;
const MIN_RADIUS_METERS = 40;

/** Returns the region that a map of `size` shows when it is asked to fit `region`. */
function fitRegion(region, {width, height}) {
  const ratio = width / height / Math.cos(region.latitude * RADIANS_PER_DEGREE);
  const longitudeDelta = Math.max(
    region.longitudeDelta,
    region.latitudeDelta * ratio,
  );
  return {...region, longitudeDelta, latitudeDelta: longitudeDelta / ratio};
}

/** The box has a margin, and stays the same until the region leaves it or is much smaller. */
function createView(region, previousBox) {
  const isBoxValid =
    previousBox &&
    containsBox(previousBox, getRegionBox(region)) &&
    getLongitudeSpan(previousBox) <
      getRegionLongitudeSpan(region) * MAX_BOX_SCALE;
  return {
    region,
    box: isBoxValid ? previousBox : getRegionBox(region, BOX_SCALE),
  };
}

/**
 * Tracks and moves the camera of the AppMap that receives mapProps. The map opens on homeRegion and
 * follows its changes. `box` covers the visible region and is stable enough to be a query argument.
 */
export function useMapViewport(homeRegion) {
  const mapRef = useRef(null);
  const [size, setSize] = useState(useWindowDimensions());
  const [isMapReady, setIsMapReady] = useState(false);
  const [followedRegion, setFollowedRegion] = useState(homeRegion);
  const [targetRegion, setTargetRegion] = useState(null);
  const [{region, box}, setView] = useState(() =>
    createView(fitRegion(homeRegion, size)),
  );

  useEffect(() => {
    if (isMapReady && targetRegion) {
      mapRef.current?.animateToRegion(targetRegion);
    }
  }, [isMapReady, targetRegion]);

  function updateView(visibleRegion) {
    // A map without a size, as on a hidden screen, reports an empty region.
    if (visibleRegion.latitudeDelta > 0) {
      setView(view => createView(visibleRegion, view.box));
    }
  }

  function handleLayout({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function moveTo(newRegion) {
    setTargetRegion({...newRegion});
    // Loading starts during the animation.
    updateView(fitRegion(newRegion, size));
  }

  if (!shallowEqual(homeRegion, followedRegion)) {
    setFollowedRegion(homeRegion);
    moveTo(homeRegion);
  }

  const center = {lat: region.latitude, lon: wrapLongitude(region.longitude)};
  const longitudeSpan = getRegionLongitudeSpan(region);
  const radiusMeters =
    longitudeSpan / getRegionAround(center, 1).longitudeDelta;

  function zoomToCluster(cluster) {
    const fittingRadiusMeters = Math.min(
      getClusterRadius(cluster) * CLUSTER_MARGIN_SCALE,
      radiusMeters / MIN_ZOOM_FACTOR,
    );
    moveTo(
      getRegionAround(
        cluster.position,
        Math.max(fittingRadiusMeters, MIN_RADIUS_METERS),
      ),
    );
  }

  return {
    mapProps: {
      ref: mapRef,
      initialRegion: homeRegion,
      onMapReady: () => setIsMapReady(true),
      onLayout: handleLayout,
      onRegionChangeComplete: updateView,
    },
    box,
    center,
    // Half of the visible width.
    radiusMeters,
    metersPerPoint: (2 * radiusMeters) / size.width,
    zoom: Math.round(Math.log2((360 * size.width) / TILE_SIZE / longitudeSpan)),
    moveTo,
    zoomToCluster,
    /** False if zooming in would not split the cluster, which then needs a list. */
    canSeparate: cluster =>
      radiusMeters > MIN_RADIUS_METERS * 2 &&
      getClusterRadius(cluster) > MIN_RADIUS_METERS / 5,
  };
}
