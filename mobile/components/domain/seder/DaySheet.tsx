import { goalFraction, type DayStatus, type LocalDate, type Progress } from '@keva/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPlant2 from '@tabler/icons-react-native/IconPlant2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Ring } from '@/components/ui/Ring';
import { Sheet } from '@/components/ui/Sheet';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { useLearner } from '@/lib/account';
import { storyOfDay } from '@/lib/seder/dayStory';
import { ringFigure } from '@/lib/seder/goalWording';
import { standingOn, useToday } from '@/lib/store/progress';
import { radius, space, themedStyles } from '@/lib/theme';

const PILLS: Record<DayStatus, Omit<PillProps, 'text'>> = {
  learned: { tone: 'brand', icon: IconCheck },
  shmita: { tone: 'gold', icon: IconPlant2 },
  missed: { tone: 'plain' },
};

interface Props {
  date: LocalDate;
  progress: Progress;
  onClose: () => void;
}

export function DaySheet({ date, progress, onClose }: Props): ReactNode {
  const styles = useStyles();
  const data = useLearner((state) => state.data);
  const day = standingOn(data, date);
  const story = storyOfDay(day, progress, useToday());

  const header = (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text role="heading" variant="heading">
          {story.date}
        </Text>
        <Text variant="small" color="muted">
          {story.hebrewDate}
        </Text>
      </View>
      {story.statusName !== undefined && (
        <Pill text={story.statusName} tone="plain" {...(story.status && PILLS[story.status])} />
      )}
    </View>
  );

  return (
    <Sheet title={story.date} header={header} onClose={onClose}>
      <View accessible style={[styles.row, styles.standing]}>
        <Ring fraction={goalFraction(day, day.goal)} size={56} thickness={5} track="card">
          <Text aria-hidden variant="strong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
            {ringFigure(day)}
          </Text>
        </Ring>
        <View style={styles.words}>
          <Text variant="strong">{story.standing}</Text>
          <Text variant="small" color="muted">
            {story.clips}
          </Text>
        </View>
      </View>
      <Text variant="note" color="muted">
        {story.effect}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  standing: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.inset },
}));
