import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  // Sheets, dialogs and the snackbar are outside every screen, so they have no navigation.
  const navigation = useContext(NavigationContext);
  const isOnHiddenScreen = useEffectEvent(
    () => navigation?.isFocused() === false,
  );

  useEffect(() => {
    if (message && !isOnHiddenScreen()) {
      // Without the queue, VoiceOver speaks only the last of several messages.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
