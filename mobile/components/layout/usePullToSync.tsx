import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '@/lib/account';
import { useTask } from '@/lib/hooks/useTask';
import { useColors } from '@/lib/theme';

export function usePullToSync(): ReactElement<RefreshControlProps> {
  const { sync } = useAccount();
  const colors = useColors();
  const syncing = useTask();
  return (
    <RefreshControl
      refreshing={syncing.isRunning}
      onRefresh={() => syncing.run(() => sync.now())}
      tintColor={colors.muted}
      colors={[colors.brandFill]}
    />
  );
}
