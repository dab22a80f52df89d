import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { LearnerStore } from '@/lib/store/learnerStore';
import type { SyncLoop } from './SyncLoop';

const WATCH_BATCH_DELAY_MS = 30_000;

/** Every moment at which Keva syncs by itself. Returns its stop. */
export function startSyncTriggers(loop: SyncLoop, store: LearnerStore): () => void {
  void loop.now();

  const stopWatchingStore = store.subscribe((state, previous) => {
    if (state.deviceDate !== previous.deviceDate) void loop.now();
    const newest = state.outbox.at(-1);
    if (!newest || newest === previous.outbox.at(-1)) return;

    if (newest.change.type === 'watch') loop.after(WATCH_BATCH_DELAY_MS);
    else void loop.now();
  });

  // Any call may find the server gone. The loop's retries are what find it again.
  const stopWatchingServer = onlineManager.subscribe((isOnline) => {
    if (!isOnline) loop.retrySoon();
  });

  // Android reports every change in the signal's strength, which is no reason to sync.
  let lastNetwork = '';
  const network = addNetworkStateListener(({ isConnected, type }) => {
    if (lastNetwork === `${type} ${isConnected}`) return;
    lastNetwork = `${type} ${isConnected}`;
    if (isConnected) void loop.now();
    else onlineManager.setOnline(false);
  });

  // On leaving too, so that the last minutes are there when another device is picked up.
  const appState = AppState.addEventListener('change', () => void loop.now());

  return () => {
    stopWatchingStore();
    stopWatchingServer();
    network.remove();
    appState.remove();
    loop.stop();
  };
}
