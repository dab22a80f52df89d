import { randomUUID } from 'node:crypto';
import { idSchema, type ClipPage } from '@keva/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Parts } from '../config/parts';
import { linksFor } from '../lib/links';
import { optionalCursor } from '../lib/paging';
import { typedTextSchema } from '../lib/typedText';
import { findClips } from '../models/clips';
import { serveFeedPage } from '../models/feed';

/** `<scroll id>.<clips served so far>` */
const cursorSchema = z
  .string()
  .regex(/^[^.]+\.\d{1,9}$/, 'That is not a cursor from this feed.')
  .transform((cursor) => cursor.split('.'))
  .pipe(z.tuple([idSchema, z.string().transform(Number)]));

const pageSchema = z.object({ cursor: optionalCursor(cursorSchema) });

const scopeSchema = z.discriminatedUnion(
  'mode',
  [
    z.object({ mode: z.enum(['foryou', 'following']) }),
    z.object({ mode: z.literal('topic'), topic: typedTextSchema }),
  ],
  'Choose foryou, following or topic.',
);

export function getFeed(parts: Parts): RequestHandler {
  return async (request, response) => {
    const scope = scopeSchema.parse({ mode: 'foryou', ...request.query });
    const [id, served] = pageSchema.parse(request.query).cursor ?? [randomUUID(), 0];
    const scroll = { userId: response.locals.learner.id, id, served };

    const clipIds = await serveFeedPage(parts.db, scope, scroll, parts.clock());
    const clips = await findClips(parts.db, clipIds);
    response.json({
      clips: clips.map(linksFor(request, parts).clip),
      nextCursor: clipIds.length > 0 ? `${id}.${served + clipIds.length}` : null,
    } satisfies ClipPage);
  };
}
