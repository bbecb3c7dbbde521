import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each non-empty `text` to the screen reader. iOS has no live regions. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
