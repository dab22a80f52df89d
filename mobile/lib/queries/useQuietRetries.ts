import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { retryDelayMs } from '@/lib/connection';
import type { Paged } from './paged';

/** A pager has no place for a retry button, so a page that fails is asked for until it comes. */
export function useQuietRetries(paged: Paged<unknown>): void {
  const { isError, isFetching, isSuccess, errorUpdateCount, fetchNextPage } = paged;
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
  }, [isError, isFetching, isSuccess, errorUpdateCount, fetchNextPage]);
}
