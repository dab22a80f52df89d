import type { Clip, FeedScope } from '@keva/core';
import { useId } from 'react';
import { CLIP_PAGES } from './clips';
import { usePaged, type Paged } from './paged';
import { useQuietRetries } from './useQuietRetries';

/** Each pager scrolls a feed of its own, and starts a new one when `edition` changes. */
export function useFeed(scope: FeedScope, edition: string): Paged<Clip> {
  const feed = usePaged(
    ['feed', scope, edition, useId()],
    { path: '/feed', query: scope },
    CLIP_PAGES,
  );
  useQuietRetries(feed);
  return feed;
}
