import type { Clip } from '@keva/core';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import { useEffect, type ReactNode } from 'react';
import { Pager } from '@/components/domain/feed/Pager';
import { PagerHeader } from '@/components/domain/feed/PagerHeader';
import { PagerSkeleton } from '@/components/domain/feed/PagerSkeleton';
import { Stage } from '@/components/domain/feed/Stage';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { useClipsInOrder } from '@/lib/queries/clips';
import { loadMore, type Paged } from '@/lib/queries/paged';
import { useQuietRetries } from '@/lib/queries/useQuietRetries';
import type { ScreenProps } from '@/navigation/routes';

/** Plays My Torah or a collection. */
export function SavedClipsScreen({ route }: ScreenProps<'SavedClips'>): ReactNode {
  const clips = useClipsInOrder(route.params.clipIds);
  useQuietRetries(clips);

  return (
    <Stage header={<PagerHeader title={route.params.title} />}>
      <Playlist clips={clips} />
    </Stage>
  );
}

function Playlist({ clips }: { clips: Paged<Clip> }): ReactNode {
  // The first clips may have been withdrawn since the last sync.
  useEffect(() => {
    if (clips.data?.length === 0) loadMore(clips);
  }, [clips]);

  if (clips.data?.length) return <Pager clips={clips.data} onRunningLow={() => loadMore(clips)} />;
  if (clips.error) return <LoadFailure query={clips} />;
  if (clips.isPending || clips.hasNextPage) return <PagerSkeleton />;
  return <EmptyState icon={IconVideoOff} title="No longer available" />;
}
