import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';

interface Props {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of a card, so that a long list can look like one card and still be virtualised. */
export function CardRow({ index, count, children }: Props): ReactNode {
  const styles = useStyles();
  const isLast = index === count - 1;
  return (
    <View style={[styles.slice, index === 0 && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

/** A card of a few rows, with a line between each. */
export function CardRows({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardRow key={index} index={index} count={rows.length}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
