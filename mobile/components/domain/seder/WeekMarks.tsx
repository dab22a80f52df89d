import { weekOf } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameDate } from '@/lib/seder/calendar';
import { findDay, STATUS_NAMES } from '@/lib/seder/streakWording';
import { useProgress } from '@/lib/store/progress';
import { DayMark } from './DayMark';

/** Sunday to Saturday of the week that holds `date`. */
export function WeekMarks({ date }: { date: string }): ReactNode {
  const progress = useProgress();
  const week = weekOf(date).map((each) => ({
    date: each,
    status: findDay(progress, each)?.status,
  }));
  const spoken = week.flatMap((day) =>
    day.status ? `${nameDate(day.date, 'weekday')}: ${STATUS_NAMES[day.status]}` : [],
  );

  return (
    <View accessible role="img" aria-label={`The week. ${spoken.join('. ')}`} style={styles.week}>
      {week.map((day) => (
        <DayMark
          key={day.date}
          text={nameDate(day.date, 'initial')}
          status={day.status}
          size={34}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
});
