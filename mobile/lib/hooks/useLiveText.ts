import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Props that make a view's text heard as it changes. iOS has no live regions, so it is told. */
export function useLiveText(text: string | undefined): { 'aria-live': 'polite' } {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return { 'aria-live': 'polite' };
}
