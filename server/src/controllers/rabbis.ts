import type { RabbiPage } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { linksFor } from '../lib/links';
import { cursorAfter, listQuerySchema } from '../lib/paging';
import { listRabbis } from '../models/rabbis';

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
