import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/lib/account';
import { Unreachable } from '@/lib/api';

/** Between signing in and the first snapshot, which says whether the learner is new. */
export function FirstSyncScreen(): ReactNode {
  const { sync } = useAccount();
  const firstSync = useQuery({
    queryKey: ['first sync'],
    queryFn: async () => (await sync.now()) || Promise.reject(new Unreachable()),
  });

  return (
    <Screen header={<TopBar left={null} />}>
      {firstSync.error ? <LoadFailure query={firstSync} /> : <Skeleton height={88} />}
    </Screen>
  );
}
