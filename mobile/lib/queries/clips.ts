import { clipPageSchema, type Clip, type ClipPage } from '@keva/core';
import type { PageShape } from './paged';

export const CLIP_PAGES: PageShape<ClipPage, Clip> = {
  schema: clipPageSchema,
  itemsOf: (page) => page.clips,
};
