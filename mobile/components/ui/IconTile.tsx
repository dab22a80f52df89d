import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';

/** The picture for something that has none of its own, such as a topic. */
export function IconTile({ icon: Glyph }: { icon: Icon }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.tile}>
      <Glyph color={colors.goldInk} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.goldTint },
}));
