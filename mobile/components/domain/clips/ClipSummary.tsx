import type { Icon } from '@tabler/icons-react-native';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { Poster } from './Poster';

interface Props {
  clip: { id: string; title: string; thumbnailUrl?: string };
  detail: string;
  /** Shown until the poster is there. */
  icon?: Icon;
  /** Goes at the end of the line. */
  children?: ReactNode;
}

/** A clip in a list: its poster, its title and one line more. */
export function ClipSummary({ clip, detail, icon: Glyph = IconVideo, children }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.thumbnail}>
        <Glyph color={colors.muted} />
        <Poster clipId={clip.id} url={clip.thumbnailUrl} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {clip.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  thumbnail: {
    width: 56,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
