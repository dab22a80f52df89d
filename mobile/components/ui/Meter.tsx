import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from '@/lib/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height: number;
  fill: ColorName;
  track: ColorName;
}

export function Meter({ label, fraction, height, fill, track }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: colors[fill] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round },
});
