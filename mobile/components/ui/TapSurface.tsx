import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_GAP_MS = 300;

export interface Point {
  x: number;
  y: number;
}

interface Props {
  onTap: () => void;
  /** Gets the point on the screen. */
  onDoubleTap: (point: Point) => void;
}

/**
 * Fills its parent, and tells a tap from a double-tap. It is a Pressable because, on Android, a
 * gesture handler would also get the taps that are meant for the buttons above it.
 */
export function TapSurface({ onTap, onDoubleTap }: Props): ReactNode {
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);

  function forgetFirstTap(): void {
    clearTimeout(firstTap.current);
    firstTap.current = undefined;
  }
  useEffect(() => forgetFirstTap, []);

  function press({ nativeEvent }: GestureResponderEvent): void {
    if (firstTap.current) {
      forgetFirstTap();
      onDoubleTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
      return;
    }
    firstTap.current = setTimeout(() => {
      forgetFirstTap();
      onTap();
    }, DOUBLE_TAP_GAP_MS);
  }

  return (
    <Pressable
      testID="tap-surface"
      aria-hidden
      tabIndex={-1}
      android_disableSound
      onPress={press}
      style={StyleSheet.absoluteFill}
    />
  );
}
