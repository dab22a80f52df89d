import type { Clip } from '@keva/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/account';
import { markOffline } from '@/lib/store/saves';
import { isDownload, type CachedClip, type WantedClip } from './cacheRules';

export interface Download {
  status: 'none' | 'waiting' | 'running' | 'done';
  /** From 0 to 1, while it is running. */
  fraction: number;
  /** Starts the download of a saved clip, or cancels or removes it, and moves its mark to match. */
  toggle(): void;
}

export function useCachedClips(): CachedClip[] {
  return useStore(useAccount().cache.store).cached;
}

/** The clip as it plays from this phone, if it is here. */
export function useClipOnPhone(clipId: string): Clip | undefined {
  const { cache } = useAccount();
  const entry = useStore(cache.store, () => cache.find(clipId));
  return useMemo(() => entry && cache.playable(entry), [cache, entry]);
}

/** The clips that are downloaded to this phone, or are on their way. */
export function useDownloadIds(): Set<string> {
  const cached = useCachedClips();
  const wanted = useStore(useAccount().downloader.store, (state) => state.wanted);
  return useMemo(
    () => new Set([...cached, ...wanted].filter(isDownload).map(({ clipId }) => clipId)),
    [cached, wanted],
  );
}

export function useDownload(clipId: string): Download {
  const { cache, downloader, store } = useAccount();
  const isThisDownload = (entry: WantedClip): boolean =>
    entry.clipId === clipId && isDownload(entry);
  const isDone = useStore(cache.store, ({ cached }) => cached.some(isThisDownload));
  const isWanted = useStore(downloader.store, ({ wanted }) => wanted.some(isThisDownload));
  const fraction = useStore(downloader.store, ({ running }) =>
    running?.clipId === clipId ? running.fraction : undefined,
  );

  function start(): void {
    if (downloader.download(clipId)) markOffline(store, clipId, true);
  }

  function remove(): void {
    downloader.removeDownloads((id) => id === clipId);
    markOffline(store, clipId, false);
  }

  if (isDone) return { status: 'done', fraction: 1, toggle: remove };
  if (!isWanted) return { status: 'none', fraction: 0, toggle: start };
  if (fraction === undefined) return { status: 'waiting', fraction: 0, toggle: remove };
  return { status: 'running', fraction, toggle: remove };
}
