import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

// The sizes that FlashList's Jest set-up reports.
const ROW_HEIGHT = 100;
const VIEWPORT = {width: 400, height: 900};

/** Keeps the FlashList on screen scrolled to its end until a row has `text`, and returns that text's element. */
export function scrollToText(text) {
  return waitFor(() => {
    const list = screen.UNSAFE_getByType(FlashList);
    const height = list.props.data.length * ROW_HEIGHT;
    fireEvent.scroll(list.findByType(ScrollView), {
      nativeEvent: {
        contentOffset: {x: 0, y: height - VIEWPORT.height},
        contentSize: {...VIEWPORT, height},
        layoutMeasurement: VIEWPORT,
      },
    });
    return screen.getByText(text);
  });
}
