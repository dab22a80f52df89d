import { followSchema, type Follow } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { believableTimestamp } from '../lib/learnerCalendar';
import { addFollow, removeFollow } from '../models/follows';
import { changeOnce } from '../models/learners';

export function putFollow({ db, clock }: Parts): RequestHandler {
  return async (request, response) => {
    const follow = parseFollow({ ...request.body, ...request.params }, clock());
    await changeOnce(db, response.locals, (tx, userId) => addFollow(tx, userId, follow));
    response.status(204).end();
  };
}

export function deleteFollow({ db, clock }: Parts): RequestHandler {
  return async (request, response) => {
    const known = parseFollow({ ...request.query, ...request.params }, clock());
    await changeOnce(db, response.locals, (tx, userId) => removeFollow(tx, userId, known));
    response.status(204).end();
  };
}

function parseFollow(fields: unknown, now: Date): Follow {
  const { rabbiId, createdAt } = followSchema.parse(fields);
  return { rabbiId, createdAt: believableTimestamp(createdAt, now) };
}
