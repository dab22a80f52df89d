import { idSchema } from '@keva/core';
import { z } from 'zod';

export const LIST_PAGE_SIZE = 30;

/** The first page is asked for with no cursor, or an empty one. */
export function optionalCursor<Cursor>(schema: z.ZodType<Cursor>): z.ZodType<Cursor | undefined> {
  return z.preprocess((cursor) => cursor || undefined, schema.optional()).optional();
}

/** A list's cursor is the id of the last row of the page before. */
export const listQuerySchema = z.object({ cursor: optionalCursor(idSchema) });

export function cursorAfter(page: { id: string }[]): string | null {
  return page[LIST_PAGE_SIZE - 1]?.id ?? null;
}
