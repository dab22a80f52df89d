import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlwaysDark } from '@/components/layout/AlwaysDark';
import { palettes, space, TOUCH_TARGET } from '@/lib/theme';

interface Props {
  /** Floats over the top of the video. */
  header: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

/** The dark, edge-to-edge screen that a pager fills. */
export function Stage({ header, inTabs, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <AlwaysDark>
      <View style={[styles.stage, !inTabs && { paddingBottom: insets.bottom }]}>
        <View style={[styles.floating, { top: insets.top + space.sm }]}>{header}</View>
        {children}
      </View>
    </AlwaysDark>
  );
}

/** Floats over the video, just below the header. */
export function UnderHeader({ children }: { children: ReactNode }): ReactNode {
  const top = useSafeAreaInsets().top + TOUCH_TARGET + 2 * space.sm;
  return <View style={[styles.floating, { top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palettes.dark.page },
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
