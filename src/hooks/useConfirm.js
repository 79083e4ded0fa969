import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel, icon, isDestructive})`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
