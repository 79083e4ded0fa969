import {createContext, useContext} from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message)`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
