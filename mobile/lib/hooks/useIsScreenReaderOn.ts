import { useSyncExternalStore } from 'react';
import { useServices } from '@/lib/services/services';

export function useIsScreenReaderOn(): boolean {
  const { screenReader } = useServices();
  return useSyncExternalStore(screenReader.subscribe, screenReader.isOn);
}
