import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

function getEnclosingRegion(coordinates) {
  const getRange = axis => {
    const values = coordinates.map(coordinate => coordinate[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {[axis]: (min + max) / 2, [`${axis}Delta`]: max - min};
  };
  return {...getRange('latitude'), ...getRange('longitude')};
}

/** Its host view has testID "map", the map's props, and the camera's region as `visibleRegion`. */
function MapView({ref, ...props}) {
  const [cameraRegion, setCameraRegion] = useState(props.initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion: region => setCameraRegion(region),
    fitToCoordinates: coordinates =>
      setCameraRegion(getEnclosingRegion(coordinates)),
  }));

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  const reportRegion = useEffectEvent(region =>
    props.onRegionChangeComplete?.(region, {isGesture: false}),
  );
  useEffect(() => {
    reportReady();
  }, []);
  useEffect(() => {
    if (cameraRegion) {
      reportRegion(cameraRegion);
    }
  }, [cameraRegion]);

  return (
    <View
      testID="map"
      {...props}
      visibleRegion={props.region ?? cameraRegion}
    />
  );
}

function Marker({onPress, ...props}) {
  if (!onPress) {
    return <View testID="map-marker" {...props} />;
  }
  const event = {
    nativeEvent: {action: 'marker-press', coordinate: props.coordinate},
    stopPropagation() {},
  };
  return (
    <Pressable
      testID="map-marker"
      accessibilityRole="button"
      {...props}
      onPress={() => onPress(event)}
    />
  );
}

function Circle(props) {
  return <View testID="map-circle" {...props} />;
}

function Polygon(props) {
  return <View testID="map-polygon" {...props} />;
}

export const fakeMaps = {MapView, Marker, Circle, Polygon};
