import {
  SEARCH_MIN_LENGTH,
  searchReplySchemas,
  type SearchResults,
  type SearchTab,
} from '@keva/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '@/lib/account';

const TYPING_PAUSE_MS = 250;

/** What to search for: the typed text once typing pauses, or '' while it is too short. */
export function useSearchText(typed: string): string {
  const text = typed.trim().length < SEARCH_MIN_LENGTH ? '' : typed.trim();
  const [settled, setSettled] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return text && settled;
}

export function useSearch<Tab extends SearchTab>(
  tab: Tab,
  text: string,
): UseQueryResult<SearchResults[Tab][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['search', tab, text],
    async queryFn() {
      const call = { path: '/search', query: { q: text, tab } };
      return (await api.request(call, searchReplySchemas[tab])).results;
    },
    enabled: text !== '',
  });
}
