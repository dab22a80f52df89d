import type { Clip } from '@keva/core';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { retryDelayMs } from '@/lib/connection';
import { CLIP_PAGES } from './clips';
import { usePaged, type Paged } from './paged';

export type FeedScope = { mode: 'foryou' | 'following' } | { mode: 'topic'; topic: string };

/** Each pager scrolls a feed of its own. A page that fails is retried quietly until it comes. */
export function useFeed(scope: FeedScope): Paged<Clip> {
  const feed = usePaged(['feed', scope, useId()], { path: '/feed', query: scope }, CLIP_PAGES);
  const { isError, isFetching, isSuccess, fetchNextPage } = feed;
  const retries = useRef(0);

  useEffect(() => {
    if (isSuccess) retries.current = 0;
    if (!isError || isFetching) return;

    const timer = setTimeout(() => void fetchNextPage(), retryDelayMs(retries.current));
    retries.current += 1;
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && void fetchNextPage());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isError, isFetching, isSuccess, fetchNextPage, feed.errorUpdateCount]);

  return feed;
}
