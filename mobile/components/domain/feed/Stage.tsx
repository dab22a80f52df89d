import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlwaysDark } from '@/components/layout/AlwaysDark';
import { palettes, space } from '@/lib/theme';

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
        <View style={[styles.header, { top: insets.top + space.sm }]}>{header}</View>
        {children}
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palettes.dark.page },
  header: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    zIndex: 1,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
