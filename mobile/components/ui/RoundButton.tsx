import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { radius, themedStyles, useColors } from '@/lib/theme';
import { raised } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  /** Without its disc, for use on a card or over video. */
  bare?: boolean;
}

export function RoundButton({ icon: Glyph, bare, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable style={[styles.button, !bare && styles.disc]} {...rest}>
      <Glyph size={22} color={colors.text} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center' },
  disc: { ...raised(colors), borderRadius: radius.round },
}));
