import { createContext, useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { KevaMark } from '@/components/ui/KevaMark';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import { BANNER_GRADIENT, radius } from '@/lib/theme';
import type { CardStyle } from './cardStyles';

const LINE_SPACING = 1.3;

export interface CardLook {
  style: CardStyle;
  /** A hundredth of the card's width. All on a card is sized in these, so any phone draws it alike. */
  unit: number;
}

const CardLookContext = createContext<CardLook | null>(null);

export function useCardLook(): CardLook {
  return useRequiredContext(CardLookContext);
}

/** The view that becomes the image: a ground, what is shared, and Keva's name. */
export function CardFrame({
  look,
  ref,
  children,
}: {
  look: CardLook;
  ref: Ref<View>;
  children: ReactNode;
}): ReactNode {
  const { unit, style } = look;
  const size = { width: 100 * unit, height: Math.round(118 * unit) };
  const [from, to] = style.gradient;
  const groundId = useId();

  return (
    <CardLookContext value={look}>
      {/* A capture needs a native view of its own, with a background. */}
      <View ref={ref} collapsable={false} style={[size, { backgroundColor: from }]}>
        <Svg {...size}>
          <Defs>
            <LinearGradient id={groundId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={from} />
              <Stop offset="1" stopColor={to} />
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={`url(#${groundId})`} />
        </Svg>
        <View style={[StyleSheet.absoluteFill, { padding: 7 * unit }]}>
          <View style={[styles.content, { gap: 3 * unit }]}>{children}</View>
          <View style={[styles.signature, { gap: 1.5 * unit }]}>
            <View style={[styles.mark, { padding: 0.8 * unit }]}>
              <KevaMark size={7 * unit} />
            </View>
            <CardText variant="heading" size={6} ink="ink" text="Keva" />
          </View>
        </View>
      </View>
    </CardLookContext>
  );
}

interface CardTextProps {
  text: string;
  variant: TextVariant;
  /** In the card's units. */
  size: number;
  ink: 'ink' | 'softInk' | 'accent';
}

export function CardText({ text, variant, size, ink }: CardTextProps): ReactNode {
  const { style, unit } = useCardLook();
  const fontSize = size * unit;
  return (
    <Text
      variant={variant}
      centered
      allowFontScaling={false}
      style={{ color: style[ink], fontSize, lineHeight: fontSize * LINE_SPACING }}
    >
      {text}
    </Text>
  );
}

/** The largest size, up to `largest`, at which the text fits a band of the card `height` units tall. */
export function sizeToFit(text: string, height: number, largest: number): number {
  const lineWidth = 86;
  // In ems, and generous, to allow for capitals and for the ragged ends of lines.
  const letterWidth = 0.68;
  const letters = text.replace(/[\u0591-\u05c7]/g, '').length;
  return Math.min(
    Math.sqrt((lineWidth * height) / (letters * letterWidth * LINE_SPACING)),
    largest,
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  signature: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  mark: { borderRadius: radius.round, backgroundColor: BANNER_GRADIENT[0] },
});
