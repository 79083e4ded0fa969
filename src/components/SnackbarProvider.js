import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {SnackbarContext} from '../hooks/useSnackbar';
import {colors, radii} from '../theme';
import {AppText} from './AppText';

const SNACKBAR_DURATION_MS = 5000;

// Clears a screen's footer and the capture button.
const BOTTOM_OFFSET = 104;

export function SnackbarProvider({children}) {
  const [message, setMessage] = useState(null);
  useAnnouncement(message);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={SNACKBAR_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}>
          <AppText>{message}</AppText>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: BOTTOM_OFFSET},
  snackbar: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
});
