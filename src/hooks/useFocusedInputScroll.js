import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Reserves space for the field's error or counter.
const BOTTOM_MARGIN = 40;

/** Returns ScrollView props that reveal the focused input, which iOS omits for a multiline one. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0});

  useEffect(() => {
    function scrollIntoView(x, y, width, height) {
      const offset = y + height + BOTTOM_MARGIN - viewport.current.height;
      if (offset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({y: offset});
      }
    }

    // measureLayout does not call back for an input outside this ScrollView.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollViewRef.current.getInnerViewRef(),
        scrollIntoView,
      ),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({nativeEvent}) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({nativeEvent}) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
