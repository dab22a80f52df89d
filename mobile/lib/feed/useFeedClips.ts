import type { Clip, ClipFacts, FeedScope } from '@keva/core';
import { useMemo, useState } from 'react';
import { useAccount, useLearner, type Account } from '@/lib/account';
import { useIsOnline } from '@/lib/connection';
import { isDownload, type CachedClip } from '@/lib/downloads/cacheRules';
import { useHasLasted } from '@/lib/hooks/useHasLasted';
import { useFeed } from '@/lib/queries/feed';
import type { Paged } from '@/lib/queries/paged';
import type { LearnerState } from '@/lib/store/learnerStore';
import { clipsAround, type Splice } from './splice';

/** How long the first page may take before the clips on the phone play in its place. */
const PATIENCE_MS = 1000;

interface FeedClips {
  clips: Clip[];
  isFromCache: boolean;
  isAtEnd: boolean;
  live: Paged<Clip>;
  reportIndex(index: number): void;
}

/**
 * A feed that goes over to the clips on the phone when the server is out of reach, and back. That, or
 * a change in who is followed, replaces only the clips after the one on screen.
 */
export function useFeedClips(scope: FeedScope): FeedClips {
  const account = useAccount();
  const edition = useLearner((state) => editionOf(scope, state));
  const live = useFeed(scope, edition);
  const isOnline = useIsOnline();
  const isOverdue = useHasLasted(!live.data, PATIENCE_MS);
  const isFromCache = !isOnline || isOverdue;

  const [passed, setPassed] = useState<Clip[]>([]);
  const [splice, setSplice] = useState<Splice>({ isFromCache: false, edition, passed, cached: [] });
  if (splice.isFromCache !== isFromCache || splice.edition !== edition) {
    setSplice({ isFromCache, edition, passed, cached: cachedClipsIn(scope, account) });
  }

  const clips = useMemo(() => clipsAround(splice, live.data ?? []), [splice, live.data]);
  return {
    clips,
    isFromCache,
    isAtEnd: passed.length === clips.length,
    live,
    reportIndex: (index) => setPassed(clips.slice(0, index + 1)),
  };
}

/** The server builds Following from the follows that it has. */
function editionOf({ mode }: FeedScope, { synced }: LearnerState): string {
  if (mode !== 'following' || !synced) return '';
  return synced.snapshot.follows.map(({ rabbiId }) => rabbiId).join();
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
