import { clipLookupReplySchema } from '@keva/core';
import type { Api } from '@/lib/api';
import type { ClipFiles } from '@/lib/services/services';
import type { ClipCache } from './ClipCache';
import { fetchTranscriptFile } from './fetchClipFiles';

/** Deletes the cached clips that were withdrawn, and brings the rest up to date. */
export async function refreshCache(api: Api, files: ClipFiles, cache: ClipCache): Promise<void> {
  const clipIds = cache.all().map(({ clipId }) => clipId);
  if (clipIds.length === 0) return;
  const { clips } = await api.request(
    { method: 'POST', path: '/clips/lookup', body: { clipIds } },
    clipLookupReplySchema,
  );

  const withdrawnIds = new Set(clipIds);
  for (const clip of clips) withdrawnIds.delete(clip.id);
  cache.removeWhere(({ clipId }) => withdrawnIds.has(clipId));

  for (const clip of clips) {
    const known = cache.find(clip.id)?.clip;
    if (!known || JSON.stringify(known) === JSON.stringify(clip)) continue;
    await fetchTranscriptFile(api, files, clip.id);
    const entry = cache.find(clip.id);
    if (entry) cache.put({ ...entry, clip });
  }
}
