import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen reader users on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
