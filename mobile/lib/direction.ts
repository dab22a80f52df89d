import type { TextStyle } from 'react-native';

const STARTS_IN_HEBREW = /^[^A-Za-z]*[\u05d0-\u05ea]/;

/** Sets Hebrew from the right. iOS would otherwise align it as it does the app's own language. */
export function directionOf(text: string): TextStyle | undefined {
  return STARTS_IN_HEBREW.test(text) ? { writingDirection: 'rtl', textAlign: 'right' } : undefined;
}
