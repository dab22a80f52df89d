import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palettes, radius, space } from '@/lib/theme';

const TABS = [
  { mode: 'foryou', label: 'For You' },
  { mode: 'following', label: 'Following' },
] as const;

export type FeedTab = (typeof TABS)[number]['mode'];

interface Props {
  chosen: FeedTab | undefined;
  onChoose: (tab: FeedTab) => void;
}

export function FeedTabs({ chosen, onChoose }: Props): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ mode, label }) => (
        <Touchable
          key={mode}
          role="tab"
          label={label}
          aria-selected={mode === chosen}
          haptic="chose"
          onPress={() => onChoose(mode)}
        >
          <Text
            variant="strong"
            color={mode === chosen ? 'white' : 'softWhite'}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Text>
          <View style={[styles.underline, mode === chosen && styles.chosen]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.lg },
  underline: { height: 2, marginTop: 2, borderRadius: radius.round },
  chosen: { backgroundColor: palettes.dark.ring },
});
