import {
  clipPageSchema,
  clipSchema,
  transcriptSchema,
  type Clip,
  type ClipPage,
  type Cue,
} from '@keva/core';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useAccount, type Account } from '@/lib/account';
import { isRefusal, type Api } from '@/lib/api';
import { NEVER_REFETCHED, type Paged, type PageShape } from './paged';

export const CLIP_PAGES: PageShape<ClipPage, Clip> = {
  schema: clipPageSchema,
  itemsOf: (page) => page.clips,
};

function clipQuery(api: Api, clipId: string): { queryKey: string[]; queryFn(): Promise<Clip> } {
  return {
    queryKey: ['clip', clipId],
    queryFn: () => api.request({ path: `/clips/${clipId}` }, clipSchema),
  };
}

export function useClip(clipId: string, { enabled }: { enabled: boolean }): UseQueryResult<Clip> {
  return useQuery({ ...clipQuery(useAccount().api, clipId), enabled });
}

/** Reads clips by id, one a page, as a pager comes near them. Withdrawn ones are passed over. */
export function useClipsInOrder(clipIds: string[]): Paged<Clip> {
  const account = useAccount();
  return useInfiniteQuery({
    ...NEVER_REFETCHED,
    queryKey: ['clips in order', useId()],
    queryFn: ({ pageParam: place }) => readIfAvailable(account, clipIds[place]),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => (pages.length < clipIds.length ? pages.length : null),
    select: ({ pages }) => pages.filter((clip) => clip !== null),
  });
}

async function readIfAvailable(
  { api, cache, queryClient }: Account,
  clipId: string | undefined,
): Promise<Clip | null> {
  if (!clipId) return null;
  const cached = cache.find(clipId);
  if (cached) return cache.playable(cached);
  try {
    return await queryClient.ensureQueryData(clipQuery(api, clipId));
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  }
}

export function useTranscript(clip: Clip): UseQueryResult<Cue[]> {
  const { api, cache } = useAccount();
  return useQuery({
    queryKey: ['transcript', clip.id],
    async queryFn() {
      const call = { path: `/clips/${clip.id}/transcript` };
      return (await cache.readCues(clip.id)) ?? (await api.request(call, transcriptSchema)).cues;
    },
    enabled: clip.hasTranscript,
  });
}
