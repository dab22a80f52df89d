import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/connection';

export function OfflineBanner({ isAtEnd }: { isAtEnd: boolean }): ReactNode {
  // No call has failed yet while a slow one is still under way.
  const lead = useIsOnline() ? 'Still connecting.' : 'You’re offline.';
  const text = isAtEnd ? 'This is the last clip on this phone.' : 'Playing clips on this phone.';
  return <Notice icon={IconWifiOff} lead={lead} text={text} />;
}
