import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { BUTTON_HEIGHT, radius, space, themedStyles, useColors, type ColorName } from '@/lib/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'white',
  secondary: 'brandInk',
  danger: 'card',
  glass: 'white',
} satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: keyof typeof INKS;
  icon?: Icon;
  compact?: boolean;
  busy?: boolean;
}

export function Button(props: Props): ReactNode {
  const { kind = 'primary', icon: Glyph, compact, busy, disabled, style, ...rest } = props;
  const styles = useStyles();
  const ink = useColors()[INKS[kind]];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], !compact && styles.tall, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={ink} />}
      {Glyph && !busy && <Glyph size={20} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={INKS[kind]} centered style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  tall: { minHeight: BUTTON_HEIGHT },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brandFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.danger },
  glass: { backgroundColor: colors.glass },
}));
