import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  icon: Icon;
  /** Opening words, in bold. */
  lead?: string;
  text: string;
}

export function Notice({ icon: Glyph, lead, text }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.notice}>
      <Glyph size={20} color={colors.goldInk} />
      <Text variant="small" color="goldInk" style={styles.text}>
        {lead !== undefined && <Text variant="smallStrong" color="goldInk">{`${lead} `}</Text>}
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.goldTint,
  },
  text: { flex: 1 },
}));
