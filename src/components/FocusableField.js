import {createContext, useContext, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

/** Holds the scrollToField function of the enclosing ScrollContent. */
export const ScrollToFieldContext = createContext(null);

/**
 * Wraps a field that has no text input. react-hook-form calls `ref.focus()` on the first invalid
 * field, which scrolls this one and its error into view.
 */
export function FocusableField({ref, children}) {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({focus: () => scrollToField(viewRef.current)}),
    [scrollToField],
  );

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
