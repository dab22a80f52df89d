import type { ReactNode } from 'react';
import { RabbiGrid } from '@/components/domain/rabbis/RabbiGrid';
import { Intro } from '@/components/layout/Intro';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useFollowedIds, useSetFollowing } from '@/lib/store/follows';

export function RabbisScreen(): ReactNode {
  const followedIds = useFollowedIds();
  const setFollowing = useSetFollowing();
  return (
    <Screen holdsList header={<TopBar />}>
      <RabbiGrid
        intro={<Intro title="Rabbis">Tap a rabbi to follow, and again to stop.</Intro>}
        chosenIds={followedIds}
        onChange={setFollowing}
      />
    </Screen>
  );
}
