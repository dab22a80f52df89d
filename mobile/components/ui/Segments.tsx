import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { Text, TIGHT_FONT_SCALE } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function Segments<Value>({ options, chosen, onChoose }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => (
        <Touchable
          key={label}
          role="tab"
          label={label}
          aria-selected={value === chosen}
          haptic="chose"
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <Text
            variant="label"
            color={value === chosen ? 'brandInk' : 'muted'}
            centered
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.inset },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.inset,
  },
  chosen: { backgroundColor: colors.card },
}));
