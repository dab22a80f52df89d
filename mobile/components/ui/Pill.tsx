import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type ColorName } from '@/lib/theme';
import { Text, TIGHT_FONT_SCALE } from './Text';

const TONES = {
  brand: { ground: 'brandTint', ink: 'brandInk' },
  solid: { ground: 'brandFill', ink: 'white' },
  gold: { ground: 'goldTint', ink: 'goldInk' },
  plain: { ground: 'inset', ink: 'muted' },
  glass: { ground: 'glass', ink: 'white' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export interface PillProps {
  text: string;
  tone: keyof typeof TONES;
  icon?: Icon;
}

export function Pill({ text, tone, icon: Glyph }: PillProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {Glyph && <Glyph size={15} color={colors[ink]} />}
      <Text
        variant="smallLabel"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 30,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  text: { flexShrink: 1 },
});
