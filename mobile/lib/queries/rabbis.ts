import { rabbiPageSchema, type Rabbi, type RabbiPage } from '@keva/core';
import { usePaged, type Paged, type PageShape } from './paged';

const RABBI_PAGES: PageShape<RabbiPage, Rabbi> = {
  schema: rabbiPageSchema,
  itemsOf: (page) => page.rabbis,
};

export function useRabbis(): Paged<Rabbi> {
  return usePaged(['rabbis'], { path: '/rabbis' }, RABBI_PAGES);
}
