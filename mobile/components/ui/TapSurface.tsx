import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_GAP_MS = 300;

export interface Point {
  x: number;
  y: number;
}

interface Props {
  onTap: () => void;
  onDoubleTap: (point: Point) => void;
}

/**
 * Fills its parent, and tells a tap from a double-tap. It is a Pressable because, on Android, a
 * gesture handler would also get the taps that are meant for the buttons above it.
 */
export function TapSurface({ onTap, onDoubleTap }: Props): ReactNode {
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const point = useRef<Point>({ x: 0, y: 0 });

  function forgetFirstTap(): void {
    clearTimeout(firstTap.current);
    firstTap.current = undefined;
  }
  useEffect(() => forgetFirstTap, []);

  function notePoint({ nativeEvent }: GestureResponderEvent): void {
    point.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function press(): void {
    if (firstTap.current) {
      forgetFirstTap();
      onDoubleTap(point.current);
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
      onPressIn={notePoint}
      onPress={press}
      style={StyleSheet.absoluteFill}
    />
  );
}
