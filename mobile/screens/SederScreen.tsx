import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Calendar } from '@/components/domain/seder/Calendar';
import { RecapCard } from '@/components/domain/seder/RecapCard';
import { StreakTiles } from '@/components/domain/seder/StreakTiles';
import { WaitingMinutes, WrongDateNotice } from '@/components/domain/seder/SyncNotes';
import { TodayBanner } from '@/components/domain/seder/TodayBanner';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { usePullToSync } from '@/components/layout/usePullToSync';
import { useAccount } from '@/lib/account';
import { useProgress } from '@/lib/store/progress';

export function SederScreen(): ReactNode {
  const { sync } = useAccount();
  const progress = useProgress();
  const refreshControl = usePullToSync();
  useFocusEffect(useCallback(() => void sync.now(), [sync]));

  return (
    <Screen inTabs header={<TabHeader title="Seder" />} refreshControl={refreshControl}>
      <WrongDateNotice />
      <TodayBanner progress={progress} />
      <StreakTiles progress={progress} />
      <Calendar progress={progress} />
      <RecapCard />
      <WaitingMinutes />
    </Screen>
  );
}
