import { followSchema } from '@keva/core';
import { Router } from 'express';
import type { Parts } from '../config/parts';
import { makeChange, UNDO_FIELD } from '../controllers/change';
import { putGoal } from '../controllers/goal';
import { getSync } from '../controllers/sync';
import { postWatchEvents } from '../controllers/watchEvents';
import { requireLearner } from '../middleware/requireLearner';
import { addFollow, removeFollow } from '../models/follows';

const unfollowSchema = followSchema.extend(UNDO_FIELD);

export function learningRoutes(parts: Parts): Router {
  const signedIn = requireLearner(parts);
  return Router()
    .get('/sync', signedIn, getSync(parts))
    .put('/goal', signedIn, putGoal(parts))
    .post('/watch-events', signedIn, postWatchEvents(parts))
    .put('/follows/:rabbiId', signedIn, makeChange(parts, followSchema, addFollow))
    .delete('/follows/:rabbiId', signedIn, makeChange(parts, unfollowSchema, removeFollow));
}
