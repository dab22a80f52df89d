import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A finger that travels further than this is swiping. */
const TAP_SLOP = 12;
const DOUBLE_TAP_GAP_MS = 250;

export interface Point {
  x: number;
  y: number;
}

export function TapSurface({
  onTap,
  onDoubleTap,
}: {
  onTap: () => void;
  onDoubleTap: (point: Point) => void;
}): ReactNode {
  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onStart(onTap);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    // The distance runs from the first tap to the second, which a thumb never puts on one spot.
    .maxDistance(4 * TAP_SLOP)
    .runOnJS(true)
    .onStart(onDoubleTap);

  return (
    <GestureDetector gesture={Gesture.Exclusive(doubleTap, tap)}>
      <View testID="tap-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
