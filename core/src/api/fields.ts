import { z } from 'zod';

/** Any id that PostgreSQL's `uuid` takes, since an operator may choose their own. */
export const idSchema = z.guid('That is not an id.').toLowerCase();

export const localDateSchema = z.iso.date('That date does not exist. Use YYYY-MM-DD.');

/** Rewritten in UTC with milliseconds, so that two timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'That is not an ISO 8601 timestamp.' })
  .transform((timestamp) => new Date(timestamp).toISOString());
