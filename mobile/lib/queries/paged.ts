import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useAccount } from '@/lib/account';
import type { Call } from '@/lib/api';

export type Paged<Item> = UseInfiniteQueryResult<Item[]>;

export interface PageShape<Page, Item> {
  schema: z.ZodType<Page>;
  itemsOf(page: Page): Item[];
}

/** Nothing moves under the learner's thumb, and a list is read afresh the next time it is opened. */
export const NEVER_REFETCHED = {
  refetchOnMount: false,
  refetchOnReconnect: (query: { state: { data: unknown } }) => !query.state.data,
  gcTime: 0,
};

/** Reads a list page by page, as one array. */
export function usePaged<Page extends { nextCursor: string | null }, Item>(
  queryKey: unknown[],
  call: Call,
  shape: PageShape<Page, Item>,
): Paged<Item> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...NEVER_REFETCHED,
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.request({ ...call, query: { ...call.query, cursor } }, shape.schema),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: useCallback(({ pages }: { pages: Page[] }) => pages.flatMap(shape.itemsOf), [shape]),
  });
}

export function loadMore(paged: Paged<unknown>): void {
  if (paged.hasNextPage && !paged.isFetching && !paged.isError) void paged.fetchNextPage();
}
