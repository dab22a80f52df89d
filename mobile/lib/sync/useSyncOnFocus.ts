import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '@/lib/account';

/** For a screen that shows what another phone may have changed. */
export function useSyncOnFocus(): void {
  const { sync } = useAccount();
  useFocusEffect(useCallback(() => void sync.now(), [sync]));
}
