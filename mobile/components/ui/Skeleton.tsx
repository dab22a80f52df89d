import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space, themedStyles } from '@/lib/theme';

const PULSE_MS = 800;

interface Props {
  /** One block for each width. They fill a row and then wrap. */
  widths?: DimensionValue[];
  height: number;
}

/** Stands where content is on its way. */
export function Skeleton({ widths = ['100%', '100%', '100%'], height }: Props): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.blocks, pulse]}
    >
      {widths.map((width, index) => (
        <View key={index} style={[styles.block, { width, height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  blocks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  block: { borderRadius: radius.card, backgroundColor: colors.inset },
}));
