import { clipMediaSchema } from '@keva/core';
import type { Account } from '@/lib/account';
import type { ClipSources } from './ClipPlayer';

export function clipSourcesOf({ api }: Account): ClipSources {
  return {
    uriOf: (clip) => clip.videoUrl,
    async refetchUri(clip) {
      const media = await api.request({ path: `/clips/${clip.id}/media` }, clipMediaSchema);
      return media.videoUrl;
    },
  };
}
