import { Router } from 'express';
import type { Parts } from '../config/parts';
import { checkHealth } from '../controllers/health';
import { sendClipFile, sendRabbiPhoto } from '../controllers/media';

/** What is fetched without a token: by a monitor, a video player or an image view. */
export function openRoutes(parts: Parts): Router {
  return Router()
    .get('/health', checkHealth(parts))
    .get('/media/:clipId/:file', sendClipFile(parts))
    .get('/rabbis/:rabbiId/photo', sendRabbiPhoto(parts));
}
