import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { messageOf, Unreachable } from '@/lib/api';
import { EmptyState } from './EmptyState';

interface Props {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands where content could not be loaded, says why, and offers a retry. */
export function LoadFailure({ query }: Props): ReactNode {
  const isOffline = query.error instanceof Unreachable;
  return (
    <EmptyState
      icon={isOffline ? IconWifiOff : IconAlertCircle}
      title={isOffline ? 'This needs a connection' : 'This didn’t load'}
      detail={messageOf(query.error)}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}
