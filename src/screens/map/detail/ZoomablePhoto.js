import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Photo} from '../../../components/Photo';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Zooms by pinch or double tap. A horizontal swipe while it is not zoomed calls `onSwipe(translationX)`. */
export function ZoomablePhoto({uri, label, onSwipe}) {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset, length) {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    },
    onDeactivate: ({translationX, canceled}) => {
      const isSwipe = !canceled && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe && scale.get() === 1) {
        scheduleOnRN(onSwipe, translationX);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: () => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: limitOffset(offsetX.get(), width)},
      {translateY: limitOffset(offsetY.get(), height)},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Photo
            uri={uri}
            label={label}
            iconSize={48}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
