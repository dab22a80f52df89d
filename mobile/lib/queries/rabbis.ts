import { rabbiPageSchema, rabbiSchema, type Clip, type Rabbi, type RabbiPage } from '@keva/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/lib/account';
import { CLIP_PAGES } from './clips';
import { usePaged, type Paged, type PageShape } from './paged';

const RABBI_PAGES: PageShape<RabbiPage, Rabbi> = {
  schema: rabbiPageSchema,
  itemsOf: (page) => page.rabbis,
};

export function useRabbis(): Paged<Rabbi> {
  return usePaged(['rabbis'], { path: '/rabbis' }, RABBI_PAGES);
}

export function useRabbi(rabbiId: string): UseQueryResult<Rabbi> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['rabbi', rabbiId],
    queryFn: () => api.request({ path: `/rabbis/${rabbiId}` }, rabbiSchema),
  });
}

export function useRabbiClips(rabbiId: string): Paged<Clip> {
  return usePaged(['rabbi clips', rabbiId], { path: `/rabbis/${rabbiId}/clips` }, CLIP_PAGES);
}
