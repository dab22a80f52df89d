import { z } from 'zod';

/** Any id that PostgreSQL's `uuid` takes, since an operator may choose their own. */
export const idSchema = z.guid('That is not an id.').toLowerCase();

export const localDateSchema = z.iso.date('That date does not exist. Use YYYY-MM-DD.');

/** Rewritten in UTC with milliseconds, so that two timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'That is not an ISO 8601 timestamp.' })
  .transform((timestamp) => new Date(timestamp).toISOString());

/** Text copied from a Hebrew page or message carries invisible direction marks. */
export function withoutInvisibleMarks(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** One space between words, none around them, and no NUL, which PostgreSQL cannot hold. */
export function tidyName(name: string): string {
  const spaced = name.replaceAll('\0', ' ');
  return withoutInvisibleMarks(spaced).normalize().replace(/\s+/g, ' ').trim();
}
