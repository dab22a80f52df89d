import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { BANNER_GRADIENT, FixedMode, radius, space } from '@/lib/theme';

/** The deep blue card at the top of a screen. It is dark in both modes, and so is what it holds. */
export function Banner({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <LinearGradient
      colors={BANNER_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.banner, style]}
    >
      <FixedMode value="dark">{children}</FixedMode>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, padding: space.lg },
});
