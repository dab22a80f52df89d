import { CODE_LENGTH, digitsOf } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { fonts } from '@/lib/fonts';
import { space } from '@/lib/theme';
import { useFieldStyles } from './fieldStyles';

interface Props {
  code: string;
  isWrong: boolean;
  onChange: (code: string) => void;
}

/** One real input lies over the boxes, so that typing, pasting and autofill all work. */
export function CodeField({ code, isWrong, onChange }: Props): ReactNode {
  const look = useFieldStyles();

  function accept(text: string): void {
    const digits = digitsOf(text);
    // Digits that do not fit after the ones already there are a new code, pasted or typed.
    const startsAgain = digits.length > CODE_LENGTH && digits.startsWith(code);
    onChange(digits.slice(startsAgain ? code.length : 0).slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              look.box,
              styles.box,
              place === code.length && look.focused,
              isWrong && look.wrong,
            ]}
          >
            <Text variant="heading" style={styles.digit}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={accept}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, height: 62, alignItems: 'center', justifyContent: 'center' },
  digit: { fontFamily: fonts.bold },
  // iOS gives no touches, and so no Paste menu, to a view that is any fainter.
  input: { opacity: 0.02, color: 'transparent' },
});
