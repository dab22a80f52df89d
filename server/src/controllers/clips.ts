import { idSchema } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import { linksFor } from '../lib/links';
import { findClips, hashTranscripts, listCues, requireClip } from '../models/clips';

const LOOKUP_LIMIT = 5000;

const lookupSchema = z.object({
  clipIds: z.array(idSchema).max(LOOKUP_LIMIT, `Ask for at most ${LOOKUP_LIMIT} clips.`),
});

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

/** Tells a phone which of the clips that it has cached are still available, and how they are now. */
export function lookUpClips(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { clipIds } = lookupSchema.parse(request.body);
    const links = linksFor(request, parts);
    const hashes = await hashTranscripts(parts.db, clipIds);
    const clips = (await findClips(parts.db, clipIds)).map((clip) => ({
      ...clip,
      rabbi: links.rabbi(clip.rabbi),
      transcriptHash: hashes.get(clip.id) ?? '',
    }));
    response.json({ clips });
  };
}
