import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const BottomInsetContext = createContext(null);

/** Returns the padding that keeps scrolled content clear of the home bar and the capture button. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? insets.bottom;
}
