import { clipMediaSchema } from '@keva/core';
import type { Account } from '@/lib/account';
import type { ClipSources } from './ClipPlayer';

/** A clip on this phone plays from its file, online too. */
export function clipSourcesOf({ api, cache }: Account): ClipSources {
  return {
    uriOf(clip) {
      const cached = cache.find(clip.id);
      return (cached ? cache.playable(cached) : clip).videoUrl;
    },
    async refetchUri(clip) {
      await cache.forgetVanished();
      const media = await api.request({ path: `/clips/${clip.id}/media` }, clipMediaSchema);
      return media.videoUrl;
    },
  };
}
