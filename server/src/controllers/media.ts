import { idSchema } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import { mediaSignature, VIDEO_FILE } from '../lib/links';
import { Refusal } from '../lib/refusal';
import { secretsMatch } from '../lib/secrets';
import { requireMediaKeys } from '../models/clips';
import { requireRabbi } from '../models/rabbis';

const CACHE_HEADERS = { 'Cache-Control': 'private, max-age=3600' };

const grantSchema = z.object({ expires: z.coerce.number(), signature: z.string() });

export function sendClipFile({ db, mediaDir, signingSecret, clock }: Parts): RequestHandler {
  return async (request, response) => {
    const grant = grantSchema.safeParse(request.query).data;
    const isSigned =
      grant &&
      secretsMatch(grant.signature, mediaSignature(signingSecret, request.path, grant.expires));
    if (!isSigned) throw new Refusal('forbidden', 'This link is not valid.');
    if (grant.expires <= clock().getTime())
      throw new Refusal('forbidden', 'This link has expired.');

    const keys = await requireMediaKeys(db, idSchema.parse(request.params.clipId));
    const options = { root: mediaDir, headers: CACHE_HEADERS };
    if (request.params.file === VIDEO_FILE) response.type('mp4').sendFile(keys.videoKey, options);
    else response.sendFile(keys.thumbnailKey, options);
  };
}

export function sendRabbiPhoto({ db, mediaDir }: Parts): RequestHandler {
  return async (request, response) => {
    const rabbi = await requireRabbi(db, idSchema.parse(request.params.rabbiId));
    response.sendFile(rabbi.photoUrl, { root: mediaDir, headers: CACHE_HEADERS });
  };
}
