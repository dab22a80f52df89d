import { Router } from 'express';
import type { Parts } from '../config/parts';
import { getClip, getClipMedia, getTranscript, lookUpClips } from '../controllers/clips';
import { getFeed } from '../controllers/feed';
import { getClipsOfRabbi, getRabbi, getRabbis } from '../controllers/rabbis';
import { getSearch } from '../controllers/search';
import { requireLearner } from '../middleware/requireLearner';

export function catalogueRoutes(parts: Parts): Router {
  const signedIn = requireLearner(parts);
  return Router()
    .get('/feed', signedIn, getFeed(parts))
    .get('/search', signedIn, getSearch(parts))
    .get('/rabbis', signedIn, getRabbis(parts))
    .get('/rabbis/:rabbiId', signedIn, getRabbi(parts))
    .get('/rabbis/:rabbiId/clips', signedIn, getClipsOfRabbi(parts))
    .post('/clips/lookup', signedIn, lookUpClips(parts))
    .get('/clips/:clipId', signedIn, getClip(parts))
    .get('/clips/:clipId/transcript', signedIn, getTranscript(parts))
    .get('/clips/:clipId/media', signedIn, getClipMedia(parts));
}
