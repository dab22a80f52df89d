import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Whether Keva's server answered the last call. The phone's own word on its network is only a hint. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** 2, 4, 8 … up to 60 seconds. */
export function retryDelayMs(retriesSoFar: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** retriesSoFar, LONGEST_RETRY_MS);
}
