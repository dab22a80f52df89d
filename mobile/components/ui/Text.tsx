import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from '@/lib/fonts';
import { useColors, type ColorName } from '@/lib/theme';

/** For text in a space that cannot grow with it: a ring, a calendar day, the video's overlay. */
export const TIGHT_FONT_SCALE = 1.2;

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const isLarge = variants[variant].fontFamily === fonts.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      style={[variants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  giant: { fontFamily: fonts.serif, fontSize: 60, lineHeight: 72 },
  figure: { fontFamily: fonts.serif, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 30 },
  caption: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19 },
  smallLabel: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
