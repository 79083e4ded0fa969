import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {createMapController} from './createMapController';
import {LAND_COLOR} from './drawBackdrop';
import {MapContext} from './MapContext';

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  background: LAND_COLOR,
};

function setEnabled(handlers, isEnabled) {
  handlers.forEach(handler =>
    isEnabled ? handler.enable() : handler.disable(),
  );
}

export function MapView({ref, ...props}) {
  const {scrollEnabled = true, zoomEnabled = true} = props;
  const containerRef = useRef(null);
  const [controller, setController] = useState(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    let createdController;
    // A region can be fitted only once the container has a size.
    const observer = new window.ResizeObserver(([{target, contentRect}]) => {
      if (contentRect.width > 0 && contentRect.height > 0) {
        createdController ??= createMapController(target, () => getProps());
        createdController.map.invalidateSize();
        setController(createdController);
      }
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      createdController?.map.off('moveend').remove();
    };
  }, []);

  // As on a phone, a call before onMapReady does nothing.
  useImperativeHandle(ref, () => ({
    animateToRegion: region => controller?.animateToRegion(region),
  }));

  useEffect(() => {
    if (controller) {
      getProps().onMapReady?.();
    }
  }, [controller]);

  useEffect(() => {
    if (controller) {
      const {dragging, scrollWheelZoom, doubleClickZoom} = controller.map;
      setEnabled([dragging], scrollEnabled);
      setEnabled([scrollWheelZoom, doubleClickZoom], zoomEnabled);
    }
  }, [controller, scrollEnabled, zoomEnabled]);

  return (
    <View
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      onLayout={props.onLayout}
      style={[styles.map, props.style]}>
      <div ref={containerRef} dir="ltr" style={CONTAINER_STYLE} />
      {controller && (
        <MapContext value={controller.map}>{props.children}</MapContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
});
