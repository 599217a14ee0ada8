import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a screen reader speak `text` on mount and after each change. `aria-live`
 * is not a substitute: iOS ignores it, and so does Text on Android.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
