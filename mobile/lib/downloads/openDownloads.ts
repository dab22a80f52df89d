import type { Api } from '@/lib/api';
import type { ClipFiles } from '@/lib/services/services';
import { keepStored } from '@/lib/store/keepStored';
import type { LearnerStore } from '@/lib/store/learnerStore';
import { readStored } from '@/lib/store/storage';
import { ClipCache } from './ClipCache';
import { Downloader } from './Downloader';
import { refreshCache } from './refreshCache';

interface Downloads {
  cache: ClipCache;
  downloader: Downloader;
  /** For after each sync, when the server is known to be there. */
  catchUp(): Promise<void>;
  close(): void;
}

export async function openDownloads(
  learnerId: string,
  api: Api,
  files: ClipFiles,
  learner: LearnerStore,
): Promise<Downloads> {
  const cache = new ClipCache(files, (await readStored(learnerId, 'cached')) ?? []);
  const wanted = (await readStored(learnerId, 'wanted')) ?? [];
  const downloader = new Downloader(api, files, cache, wanted);
  await cache.forgetVanished();
  await cache.deleteStrays();

  const stops = [
    keepStored(learnerId, cache.store, ['cached']),
    keepStored(learnerId, downloader.store, ['wanted']),
    // A download is reached through its save, so it goes when the save does, on whichever phone.
    learner.subscribe(({ data }, previous) => {
      if (data.saves === previous.data.saves) return;
      const savedIds = new Set(data.saves.map(({ clipId }) => clipId));
      downloader.removeDownloads((clipId) => !savedIds.has(clipId));
    }),
    () => downloader.stop(),
  ];

  return {
    cache,
    downloader,
    async catchUp() {
      downloader.resume();
      await refreshCache(api, files, cache);
    },
    close: () => stops.forEach((stop) => stop()),
  };
}
