import type { SignInReply } from '@keva/core';
import { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { Api } from './api';
import type { ClipCache } from './downloads/ClipCache';
import type { Downloader } from './downloads/Downloader';
import { openDownloads } from './downloads/openDownloads';
import { useRequiredContext } from './hooks/useRequiredContext';
import type { Services } from './services/services';
import { watchDeviceDate } from './store/deviceDate';
import { keepStored } from './store/keepStored';
import { openLearnerStore, type LearnerState, type LearnerStore } from './store/learnerStore';
import { SyncLoop } from './sync/SyncLoop';
import { syncOnce } from './sync/syncOnce';
import { startSyncTriggers } from './sync/triggers';

const CATALOGUE_FRESH_MS = 60_000;

/** All that belongs to the signed-in learner. The next one gets their own, and so sees none of it. */
export interface Account {
  learnerId: string;
  api: Api;
  queryClient: QueryClient;
  store: LearnerStore;
  sync: SyncLoop;
  cache: ClipCache;
  downloader: Downloader;
  close(): void;
}

export async function openAccount(
  services: Services,
  { learnerId, token }: SignInReply,
  onTokenRefused: () => void,
): Promise<Account> {
  const api = new Api(services.apiUrl, { token, onTokenRefused });
  const store = await openLearnerStore(learnerId);
  const downloads = await openDownloads(learnerId, api, services.clipFiles, store);
  const sync = new SyncLoop(async () => {
    await syncOnce(api, store);
    await downloads.catchUp();
  });

  const stops = [
    keepStored(learnerId, store, ['synced', 'outbox', 'draft', 'preferences']),
    watchDeviceDate((deviceDate) => store.setState({ deviceDate })),
    startSyncTriggers(sync, store),
    downloads.close,
  ];
  const close = (): void => stops.forEach((stop) => stop());

  const { cache, downloader } = downloads;
  const queryClient = createQueryClient();
  return { learnerId, api, queryClient, store, sync, cache, downloader, close };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A call is always tried, since trying is how Keva learns that it is back online.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        staleTime: CATALOGUE_FRESH_MS,
      },
    },
  });
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useLearner<Slice>(select: (state: LearnerState) => Slice): Slice {
  return useStore(useAccount().store, select);
}
