import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

/** Its host view has testID "map", the map's props, and the camera's region as `visibleRegion`. */
function MapView({ref, ...props}) {
  const [cameraRegion, setCameraRegion] = useState(props.initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion: region => setCameraRegion(region),
  }));

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  const reportRegion = useEffectEvent(region =>
    props.onRegionChangeComplete?.(region),
  );
  useEffect(() => {
    reportReady();
  }, []);
  useEffect(() => {
    if (cameraRegion) {
      reportRegion(cameraRegion);
    }
  }, [cameraRegion]);

  return <View testID="map" {...props} visibleRegion={cameraRegion} />;
}

function Marker({onPress, ...props}) {
  if (!onPress) {
    return <View testID="map-marker" {...props} />;
  }
  const event = {
    nativeEvent: {action: 'marker-press', coordinate: props.coordinate},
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
