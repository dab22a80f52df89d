import { useMemo, type ReactNode } from 'react';
import { Pager } from '@/components/domain/feed/Pager';
import { PagerHeader } from '@/components/domain/feed/PagerHeader';
import { Stage } from '@/components/domain/feed/Stage';
import type { ScreenProps } from '@/navigation/routes';

/** Plays the clips that a transcript search found, each from the cue that matched. */
export function SearchHitsScreen({ route }: ScreenProps<'SearchHits'>): ReactNode {
  const { text, hits, index } = route.params;
  const clips = useMemo(
    () => hits.map(({ clip, startMs }) => ({ ...clip, startSec: startMs / 1000 })),
    [hits],
  );

  return (
    <Stage header={<PagerHeader title={`“${text}”`} />}>
      <Pager clips={clips} initialIndex={index} />
    </Stage>
  );
}
