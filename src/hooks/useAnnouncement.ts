import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Sends `text` to screen readers and braille displays whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
