import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors, type ColorName } from '@/lib/theme';

const SWEEP_MS = 600;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  track?: ColorName;
  /** Sweeps up from empty when it first appears. */
  sweepsIn?: boolean;
  children?: ReactNode;
}

export function Ring({
  fraction,
  size,
  thickness,
  track = 'line',
  sweepsIn,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, strokeWidth: thickness };
  const circumference = 2 * Math.PI * circle.r;
  // The round ends would touch just short of 1, and a ring must look open until it is closed.
  const arc = fraction < 1 ? fraction * (circumference - 1.5 * thickness) : circumference;

  const shownArc = useSharedValue(sweepsIn ? 0 : arc);
  useEffect(() => shownArc.set(withTiming(arc, { duration: SWEEP_MS })), [shownArc, arc]);
  const sweep = useAnimatedProps(() => ({
    strokeDashoffset: circumference - shownArc.get(),
    strokeOpacity: shownArc.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors[track]} />
          <AnimatedCircle
            {...circle}
            stroke={colors.ring}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={sweep}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
