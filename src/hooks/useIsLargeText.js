import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true above 130% text, where a layout stacks or wraps what otherwise shares a line. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
