import { idSchema } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { linksFor } from '../lib/links';
import { listCues, requireClip } from '../models/clips';

export function getClip(parts: Parts): RequestHandler {
  return async (request, response) => {
    const clip = await requireClip(parts.db, idSchema.parse(request.params.clipId));
    response.json(linksFor(request, parts).clip(clip));
  };
}

export function getTranscript({ db }: Parts): RequestHandler {
  return async (request, response) => {
    const clip = await requireClip(db, idSchema.parse(request.params.clipId));
    response.json({ cues: await listCues(db, clip.id) });
  };
}

export function getClipMedia(parts: Parts): RequestHandler {
  return async (request, response) => {
    const clip = await requireClip(parts.db, idSchema.parse(request.params.clipId));
    response.json(linksFor(request, parts).media(clip.id));
  };
}
