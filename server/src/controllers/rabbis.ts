import { idSchema, type ClipPage, type RabbiPage } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { linksFor } from '../lib/links';
import { cursorAfter, listQuerySchema } from '../lib/paging';
import { listClipsOfRabbi } from '../models/clips';
import { listRabbis, requireRabbi } from '../models/rabbis';

export function getRabbis(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    const rabbis = await listRabbis(parts.db, cursor);
    response.json({
      rabbis: rabbis.map(linksFor(request, parts).rabbi),
      nextCursor: cursorAfter(rabbis),
    } satisfies RabbiPage);
  };
}

export function getRabbi(parts: Parts): RequestHandler {
  return async (request, response) => {
    const rabbi = await requireRabbi(parts.db, idSchema.parse(request.params.rabbiId));
    response.json(linksFor(request, parts).rabbi(rabbi));
  };
}

export function getClipsOfRabbi(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    const clips = await listClipsOfRabbi(parts.db, idSchema.parse(request.params.rabbiId), cursor);
    response.json({
      clips: clips.map(linksFor(request, parts).clip),
      nextCursor: cursorAfter(clips),
    } satisfies ClipPage);
  };
}
