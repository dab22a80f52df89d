import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Sql } from '../config/database';
import type { Parts } from '../config/parts';
import { believableTimestamp } from '../lib/learnerCalendar';
import { changeOnce } from '../models/learners';

const TIME_FIELDS = ['createdAt', 'savedAt', 'updatedAt', 'reorderedAt'] as const;

/** For a removal's schema: it takes back what the same device did since it last synced. */
export const UNDO_FIELD = { undo: z.stringbool().default(false) };

type Times = { [Field in (typeof TIME_FIELDS)[number]]?: string };

/**
 * Answers a request that makes one change to follows, saves or collections. Its fields may come in
 * the path, the query or the body, and a time in the future is read as now.
 */
export function makeChange<Change extends object>(
  { db, clock }: Parts,
  schema: z.ZodType<Change>,
  apply: (tx: Sql, learnerId: string, change: Change) => Promise<void>,
): RequestHandler {
  return async (request, response) => {
    const sent = schema.parse({ ...request.query, ...request.body, ...request.params });
    const change = { ...sent, ...believableTimes(sent, clock()) };
    await changeOnce(db, response.locals, (tx, learnerId) => apply(tx, learnerId, change));
    response.status(204).end();
  };
}

function believableTimes(sent: Times, now: Date): Times {
  const times: Times = {};
  for (const field of TIME_FIELDS) {
    if (sent[field]) times[field] = believableTimestamp(sent[field], now);
  }
  return times;
}
