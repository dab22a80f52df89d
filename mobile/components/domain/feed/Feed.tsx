import type { FeedScope } from '@keva/core';
import IconBook2 from '@tabler/icons-react-native/IconBook2';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Refused } from '@/lib/api';
import { useIsOnline } from '@/lib/connection';
import { useFeedClips } from '@/lib/feed/useFeedClips';
import { loadMore } from '@/lib/queries/paged';
import { OfflineBanner } from './OfflineBanner';
import { Pager } from './Pager';
import { PagerSkeleton } from './PagerSkeleton';
import { UnderHeader } from './Stage';

interface Props {
  scope: FeedScope;
  /** Goes under the header, when the offline banner is not there. */
  offer?: ReactNode;
}

/** An endless feed. */
export function Feed({ scope, offer }: Props): ReactNode {
  const { clips, isFromCache, isAtEnd, live, reportIndex } = useFeedClips(scope);
  const isOnline = useIsOnline();
  const refetch = (): unknown => live.refetch();

  if (clips.length > 0) {
    return (
      <>
        <UnderHeader>{isFromCache ? <OfflineBanner isAtEnd={isAtEnd} /> : offer}</UnderHeader>
        <Pager
          clips={clips}
          onIndexChange={reportIndex}
          onRunningLow={isFromCache ? undefined : () => loadMore(live)}
        />
      </>
    );
  }
  if (live.error instanceof Refused) return <LoadFailure query={live} />;
  if (isFromCache) {
    return (
      <EmptyState
        icon={IconWifiOff}
        title={isOnline ? 'Still connecting' : 'Nothing here to play offline'}
        detail="None of this feed’s clips are on this phone yet. Keva will keep trying."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!live.data) return <PagerSkeleton />;
  return (
    <EmptyState
      icon={IconBook2}
      title="No lessons here yet"
      detail="New ones are on their way."
      action={{ label: 'Check again', onPress: refetch }}
    />
  );
}
