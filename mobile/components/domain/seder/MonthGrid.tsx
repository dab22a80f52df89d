import { weekOf, type LocalDate, type Progress } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLearner } from '@/lib/account';
import { monthStartOf, nameDate, weeksOfMonth } from '@/lib/seder/calendar';
import { speakStory, storyOfDay } from '@/lib/seder/dayStory';
import { standingOn, useToday } from '@/lib/store/progress';
import { TOUCH_TARGET } from '@/lib/theme';
import { DayMark } from './DayMark';

interface Props {
  month: LocalDate;
  progress: Progress;
  onOpenDay: (date: LocalDate) => void;
}

export function MonthGrid({ month, progress, onOpenDay }: Props): ReactNode {
  const today = useToday();
  const data = useLearner((state) => state.data);

  function renderDay(date: LocalDate): ReactNode {
    const isInMonth = monthStartOf(date) === month;
    const number = nameDate(date, 'dayOfMonth');
    if (!isInMonth || date > today) {
      return (
        <View key={date} aria-hidden style={styles.cell}>
          {isInMonth && <DayMark text={number} />}
        </View>
      );
    }

    const story = storyOfDay(standingOn(data, date), progress, today);
    return (
      <Touchable
        key={date}
        label={speakStory(story)}
        onPress={() => onOpenDay(date)}
        style={styles.cell}
      >
        <DayMark text={number} status={story.status} isToday={date === today} />
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekOf(month).map((date) => (
          <Text key={date} variant="small" color="muted" centered style={styles.weekday}>
            {nameDate(date, 'initial')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
