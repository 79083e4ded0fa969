import {createContext, useState} from 'react';
import {Portal} from 'react-native-paper';
import {ModalBackground} from './ModalBackground';

/** Holds the state setter of the number of visible sheets. */
export const SheetCountContext = createContext(null);

/** Every Sheet below renders here, above `children`. */
export function SheetHost({children}) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <ModalBackground isCovered={sheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SheetCountContext>
  );
}
