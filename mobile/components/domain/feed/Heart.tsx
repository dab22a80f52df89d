import IconHeartFilled from '@tabler/icons-react-native/IconHeartFilled';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '@/components/ui/TapSurface';
import { palettes } from '@/lib/theme';

const SIZE = 120;
const SHOWN_MS = 600;

/** Swells and fades above the finger. With reduced motion it appears for a moment without moving. */
export function Heart({ x, y }: Point): ReactNode {
  const scale = useSharedValue(0.4);
  const opacity = useSharedValue(1);

  useEffect(() => {
    scale.set(withSpring(1, { duration: SHOWN_MS / 2, dampingRatio: 0.5 }));
    opacity.set(withDelay(SHOWN_MS, withTiming(0), ReduceMotion.Never));
  }, [scale, opacity]);
  const beat = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.heart, { left: x - SIZE / 2, top: y - SIZE }, beat]}>
      <IconHeartFilled size={SIZE} color={palettes.dark.ring} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', pointerEvents: 'none' },
});
