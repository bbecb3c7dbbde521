import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each non-empty `text` on iOS, which ignores the `aria-live` prop that Android reads. */
export default function useVoiceOverAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
