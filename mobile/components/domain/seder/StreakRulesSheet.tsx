import IconCandle from '@tabler/icons-react-native/IconCandle';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconPlant2 from '@tabler/icons-react-native/IconPlant2';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles, useColors } from '@/lib/theme';

const RULES = [
  {
    icon: IconFlame,
    title: 'Meet your goal, and it grows',
    text: 'Each learned day adds one, the moment you finish.',
  },
  {
    icon: IconPlant2,
    title: 'One Shmita day a week',
    text: 'The first day you miss between Sunday and Saturday is a rest. Your streak holds.',
  },
  {
    icon: IconRefresh,
    title: 'A second miss starts it again',
    text: 'Your longest streak and your calendar stay as they are.',
  },
  {
    icon: IconCandle,
    title: 'Days end at midnight',
    text: 'So Friday before Shabbat and Saturday night both count.',
  },
];

export function StreakRulesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Sheet title="How the streak works" onClose={onClose}>
      {RULES.map(({ icon: Glyph, title, text }) => (
        <View key={title} accessible style={styles.rule}>
          <View style={styles.disc}>
            <Glyph size={22} color={colors.goldInk} />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="note" color="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
  disc: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.goldTint },
  words: { flex: 1 },
}));
