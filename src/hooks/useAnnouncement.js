import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes, because iOS has no live regions.
 * A hidden screen's message waits until that screen is focused.
 */
export function useAnnouncement(message) {
  // Sheets, dialogs and the snackbar are outside every screen, so they have no navigation.
  const navigation = useContext(NavigationContext);
  const announcedMessage = useRef(null);

  useEffect(() => {
    function announceChange() {
      if (message && message !== announcedMessage.current) {
        // Without the queue, a message interrupts the one that VoiceOver is speaking.
        AccessibilityInfo.announceForAccessibilityWithOptions(message, {
          queue: true,
        });
      }
      announcedMessage.current = message;
    }

    if (navigation?.isFocused() === false) {
      return navigation.addListener('focus', announceChange);
    }
    announceChange();
    return undefined;
  }, [message, navigation]);
}
