import { SEARCH_MIN_LENGTH, SEARCH_TABS, type SearchResults, type SearchTab } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Sql } from '../config/database';
import type { Parts } from '../config/parts';
import { linksFor, type Links } from '../lib/links';
import { wordsOf } from '../lib/snippets';
import { typedTextSchema } from '../lib/typedText';
import { searchRabbis, searchTopics, searchTranscripts } from '../models/search';

const querySchema = z.object({ q: typedTextSchema, tab: z.enum(SEARCH_TABS) });

export function getSearch(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { q, tab } = querySchema.parse(request.query);
    // Initials, such as "Y. Y.", are as good as a word.
    const words = wordsOf(q.replace(/\. */g, ''));
    const hasWord = words.some((word) => word.length >= SEARCH_MIN_LENGTH);
    response.json({
      results: hasWord ? await search(parts.db, tab, q, linksFor(request, parts)) : [],
    });
  };
}

async function search(
  db: Sql,
  tab: SearchTab,
  typed: string,
  links: Links,
): Promise<SearchResults[SearchTab][]> {
  switch (tab) {
    case 'rabbis':
      return (await searchRabbis(db, typed)).map(links.rabbi);
    case 'topics':
      return searchTopics(db, typed);
    case 'transcripts':
      return (await searchTranscripts(db, typed)).map((hit) => ({
        ...hit,
        clip: links.clip(hit.clip),
      }));
  }
}
