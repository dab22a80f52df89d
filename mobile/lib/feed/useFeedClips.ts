import type { Clip, ClipFacts } from '@keva/core';
import { useEffect, useMemo, useState } from 'react';
import { useAccount, type Account } from '@/lib/account';
import { useIsOnline } from '@/lib/connection';
import { isDownload, type CachedClip } from '@/lib/downloads/cacheRules';
import { useFeed, type FeedScope } from '@/lib/queries/feed';
import type { Paged } from '@/lib/queries/paged';
import { clipsAround, type Splice } from './splice';

/** How long the first page may take before the clips on the phone play in its place. */
const PATIENCE_MS = 1000;

interface FeedClips {
  clips: Clip[];
  isOffline: boolean;
  live: Paged<Clip>;
  reportIndex(index: number): void;
}

/** A feed that goes over to the clips on the phone when the server is out of reach, and back. */
export function useFeedClips(scope: FeedScope): FeedClips {
  const account = useAccount();
  const live = useFeed(scope);
  const isOnline = useIsOnline();
  const hasWaited = useHasWaited(PATIENCE_MS);
  const isOffline = !isOnline || (!live.data && hasWaited);

  const [index, reportIndex] = useState(0);
  const [splice, setSplice] = useState<Splice>({ isOffline: false, passed: [], cached: [] });
  const clips = useMemo(() => clipsAround(splice, live.data ?? []), [splice, live.data]);
  if (splice.isOffline !== isOffline) {
    setSplice({
      isOffline,
      passed: clips.slice(0, index + 1),
      cached: cachedClipsIn(scope, account),
    });
  }

  return { clips, isOffline, live, reportIndex };
}

function useHasWaited(delayMs: number): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasWaited;
}

function cachedClipsIn(scope: FeedScope, { cache, store }: Account): Clip[] {
  function belongs({ topics, rabbi }: ClipFacts): boolean {
    if (scope.mode === 'topic') return topics.includes(scope.topic);
    if (scope.mode === 'foryou') return true;
    return store.getState().data.follows.some(({ rabbiId }) => rabbiId === rabbi.id);
  }

  const entries = cache.all().filter(({ clip }) => belongs(clip));
  return entries.sort(downloadsThenLongestUnplayed).map((entry) => cache.playable(entry));
}

function downloadsThenLongestUnplayed(a: CachedClip, b: CachedClip): number {
  const downloadsFirst = Number(isDownload(b)) - Number(isDownload(a));
  return downloadsFirst || Date.parse(a.lastPlayedAt) - Date.parse(b.lastPlayedAt);
}
