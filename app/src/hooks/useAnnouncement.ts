import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak a message as it appears; iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
