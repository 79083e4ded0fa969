import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Reserves space for the field's error or counter.
const BOTTOM_MARGIN = 40;

/**
 * Returns scrollToField(view) and the props of the ScrollView that it scrolls. It also runs for the
 * focused input when the keyboard opens, which iOS omits for a multiline one.
 */
export function useFieldScroll() {
  const scrollViewRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0});

  const scrollToField = useCallback(view => {
    function scrollIntoView(x, y, width, height) {
      const minOffset = y + height + BOTTOM_MARGIN - viewport.current.height;
      if (viewport.current.offset < minOffset || viewport.current.offset > y) {
        scrollViewRef.current?.scrollTo({y: Math.max(minOffset, 0)});
      }
    }

    // measureLayout does not call back for a view outside this ScrollView.
    view?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      scrollIntoView,
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToField(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToField]);

  return {
    scrollToField,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onLayout({nativeEvent}) {
        viewport.current.height = nativeEvent.layout.height;
      },
      onScroll({nativeEvent}) {
        viewport.current.offset = nativeEvent.contentOffset.y;
      },
    },
  };
}
