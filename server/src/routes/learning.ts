import { Router } from 'express';
import type { Parts } from '../config/parts';
import { deleteFollow, putFollow } from '../controllers/follows';
import { putGoal } from '../controllers/goal';
import { getSync } from '../controllers/sync';
import { postWatchEvents } from '../controllers/watchEvents';
import { requireLearner } from '../middleware/requireLearner';

export function learningRoutes(parts: Parts): Router {
  const signedIn = requireLearner(parts);
  return Router()
    .get('/sync', signedIn, getSync(parts))
    .put('/goal', signedIn, putGoal(parts))
    .post('/watch-events', signedIn, postWatchEvents(parts))
    .put('/follows/:rabbiId', signedIn, putFollow(parts))
    .delete('/follows/:rabbiId', signedIn, deleteFollow(parts));
}
