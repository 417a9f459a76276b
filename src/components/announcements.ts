import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `text` through the screen reader, after what it is saying. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // VoiceOver drops an unqueued announcement when the focus moves, as it does when a screen or a sheet closes.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` when it appears or changes. `role="alert"` is silent on a phone, and `aria-live` on iOS. */
export function useAnnouncement(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
