import { SEARCH_LENGTH_LIMIT } from '@keva/core';
import { z } from 'zod';

/** Text from a URL that is looked up in PostgreSQL, which cannot hold a NUL. */
export const typedTextSchema = z
  .string()
  .max(SEARCH_LENGTH_LIMIT, `Use at most ${SEARCH_LENGTH_LIMIT} characters.`)
  .transform((text) => text.replaceAll('\0', ' '));
