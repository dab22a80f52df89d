import type { DayStatus } from '@keva/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { radius, themedStyles, type ColorName } from '@/lib/theme';

const INKS: Record<DayStatus, ColorName> = { learned: 'white', shmita: 'goldInk', missed: 'muted' };

interface Props {
  text?: string;
  status?: DayStatus;
  isToday?: boolean;
  size?: number;
}

/** Learned is filled, Shmita is outlined, any other day is blank, and today is underlined. */
export function DayMark({ text, status, isToday, size = 36 }: Props): ReactNode {
  const styles = useStyles();
  const blankInk = isToday ? 'text' : 'muted';
  return (
    <View style={[styles.mark, status && styles[status], { width: size, height: size }]}>
      <Text
        variant="label"
        color={status ? INKS[status] : blankInk}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {text}
      </Text>
      {isToday && (
        <View style={[styles.underline, status === 'learned' && styles.underlineOnFill]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  learned: { backgroundColor: colors.brandFill },
  shmita: { borderWidth: 2, borderColor: colors.gold },
  missed: {},
  underline: {
    position: 'absolute',
    bottom: 5,
    width: 14,
    height: 2.5,
    borderRadius: radius.round,
    backgroundColor: colors.brandInk,
  },
  underlineOnFill: { backgroundColor: colors.ring },
}));
