import type { ReactNode } from 'react';
import { Calendar } from '@/components/domain/seder/Calendar';
import { RecapCard } from '@/components/domain/seder/RecapCard';
import { StreakTiles } from '@/components/domain/seder/StreakTiles';
import { WaitingMinutes, WrongDateNotice } from '@/components/domain/seder/SyncNotes';
import { TodayBanner } from '@/components/domain/seder/TodayBanner';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { usePullToSync } from '@/components/layout/usePullToSync';
import { useProgress } from '@/lib/store/progress';
import { useSyncOnFocus } from '@/lib/sync/useSyncOnFocus';

export function SederScreen(): ReactNode {
  const progress = useProgress();
  const refreshControl = usePullToSync();
  useSyncOnFocus();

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
