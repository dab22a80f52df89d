import type { ReactNode } from 'react';
import { Pager } from '@/components/domain/feed/Pager';
import { PagerHeader } from '@/components/domain/feed/PagerHeader';
import { Stage } from '@/components/domain/feed/Stage';
import { loadMore } from '@/lib/queries/paged';
import { useRabbiClips } from '@/lib/queries/rabbis';
import { useQuietRetries } from '@/lib/queries/useQuietRetries';
import type { ScreenProps } from '@/navigation/routes';

/** Opens over a rabbi's profile, and plays the same list. */
export function RabbiClipsScreen({ route }: ScreenProps<'RabbiClips'>): ReactNode {
  const { rabbi, index } = route.params;
  const clips = useRabbiClips(rabbi.id);
  useQuietRetries(clips);

  return (
    <Stage header={<PagerHeader title={rabbi.name} />}>
      {clips.data && (
        <Pager clips={clips.data} initialIndex={index} onRunningLow={() => loadMore(clips)} />
      )}
    </Stage>
  );
}
