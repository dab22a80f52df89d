import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A finger that travels further than this is swiping. */
const TAP_SLOP = 12;

export function TapSurface({ onTap }: { onTap: () => void }): ReactNode {
  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onStart(onTap);

  return (
    <GestureDetector gesture={tap}>
      <View testID="tap-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
