import type { LocalDate, Progress } from '@keva/core';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useLearner } from '@/lib/account';
import {
  monthAfter,
  monthBefore,
  monthStartOf,
  nameDate,
  nameHebrewMonths,
} from '@/lib/seder/calendar';
import { useToday } from '@/lib/store/progress';
import { space } from '@/lib/theme';
import { DayMark } from './DayMark';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';

const LEGEND = [
  { name: 'Learned', status: 'learned' },
  { name: 'Shmita', status: 'shmita' },
  { name: 'Today', isToday: true },
] as const;

export function Calendar({ progress }: { progress: Progress }): ReactNode {
  const today = useToday();
  const dayTotals = useLearner((state) => state.data.dayTotals);
  const [firstDate] = [today, ...dayTotals.map((total) => total.localDate)].sort();
  const [pastMonth, setPastMonth] = useState<LocalDate | null>(null);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);

  const thisMonth = monthStartOf(today);
  const month = pastMonth ?? thisMonth;
  // The current month is not remembered by name, so that the calendar turns over with it.
  const show = (wanted: LocalDate): void => setPastMonth(wanted < thisMonth ? wanted : null);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RoundButton
          bare
          label="Previous month"
          icon={IconChevronLeft}
          disabled={month <= (firstDate ?? today)}
          onPress={() => show(monthBefore(month))}
        />
        <View style={styles.title}>
          <Text role="heading" variant="strong" centered>
            {nameDate(month, 'month')}
          </Text>
          <Text variant="small" color="muted" centered>
            {nameHebrewMonths(month)}
          </Text>
        </View>
        <RoundButton
          bare
          label="Next month"
          icon={IconChevronRight}
          disabled={month === thisMonth}
          onPress={() => show(monthAfter(month))}
        />
      </View>

      <MonthGrid month={month} progress={progress} onOpenDay={setOpenDate} />
      <Legend />
      {openDate !== null && (
        <DaySheet date={openDate} progress={progress} onClose={() => setOpenDate(null)} />
      )}
    </Card>
  );
}

function Legend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND.map(({ name, ...mark }) => (
        <View key={name} style={styles.legendItem}>
          <DayMark size={14} {...mark} />
          <Text variant="small" color="muted">
            {name}
          </Text>
        </View>
      ))}
      <Text variant="small" color="muted">
        Blank: missed
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.xs, paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
