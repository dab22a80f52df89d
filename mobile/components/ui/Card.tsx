import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, type Colors } from '@/lib/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

/** A surface above the page: a soft shadow in light mode, and a hairline in dark. */
export function raised(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
}

const useStyles = themedStyles((colors) => ({
  card: { ...raised(colors), padding: space.lg },
}));
