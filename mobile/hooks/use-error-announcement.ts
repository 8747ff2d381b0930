import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `errorMessage` when it appears, because iOS ignores `aria-live` and `role="alert"`. */
export function useErrorAnnouncement(errorMessage: string | undefined): void {
  useEffect(() => {
    if (!errorMessage || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(errorMessage, { queue: true });
  }, [errorMessage]);
}
