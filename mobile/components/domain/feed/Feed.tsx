import IconBook2 from '@tabler/icons-react-native/IconBook2';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { useFeed, type FeedScope } from '@/lib/queries/feed';
import { loadMore } from '@/lib/queries/paged';
import { Pager } from './Pager';
import { PagerSkeleton } from './PagerSkeleton';

/** An endless feed. */
export function Feed({ scope }: { scope: FeedScope }): ReactNode {
  const feed = useFeed(scope);
  const clips = feed.data;

  if (!clips && feed.failureReason) {
    return <LoadFailure query={{ error: feed.failureReason, refetch: feed.refetch }} />;
  }
  if (!clips) return <PagerSkeleton />;
  if (clips.length === 0) {
    return (
      <EmptyState
        icon={IconBook2}
        title="No lessons here yet"
        detail="New ones are on their way."
        action={{ label: 'Check again', onPress: () => feed.refetch() }}
      />
    );
  }
  return <Pager clips={clips} onRunningLow={() => loadMore(feed)} />;
}
