import { clipPageSchema, transcriptSchema, type Clip, type ClipPage, type Cue } from '@keva/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/lib/account';
import type { PageShape } from './paged';

export const CLIP_PAGES: PageShape<ClipPage, Clip> = {
  schema: clipPageSchema,
  itemsOf: (page) => page.clips,
};

export function useTranscript(clip: Clip): UseQueryResult<Cue[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['transcript', clip.id],
    queryFn: async () =>
      (await api.request({ path: `/clips/${clip.id}/transcript` }, transcriptSchema)).cues,
    enabled: clip.hasTranscript,
  });
}
