import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads out each new `message`. VoiceOver ignores `role="alert"` and `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
