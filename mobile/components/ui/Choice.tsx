import type { ReactNode } from 'react';
import { radius, themedStyles } from '@/lib/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  role: 'radio' | 'checkbox';
  isChosen: boolean;
}

/** A card that can be chosen. */
export function Choice({ isChosen, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChosen}
      haptic="chose"
      style={[styles.choice, isChosen && styles.chosen, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.brandInk,
    backgroundColor: colors.brandTint,
    boxShadow: `inset 0 0 0 1px ${colors.brandInk}`,
  },
}));
