import { useShallow } from 'zustand/react/shallow';
import { useAccount, useLearner } from '@/lib/account';

export function useFollowedIds(): string[] {
  return useLearner(useShallow(({ data }) => data.follows.map(({ rabbiId }) => rabbiId).sort()));
}

export function useIsFollowing(rabbiId: string): boolean {
  return useLearner(({ data }) => data.follows.some((follow) => follow.rabbiId === rabbiId));
}

export function useSetFollowing(): (rabbiId: string, shouldFollow: boolean) => void {
  const { store } = useAccount();
  return (rabbiId, shouldFollow) => {
    const { data, outbox, enqueue } = store.getState();
    const known = data.follows.find((follow) => follow.rabbiId === rabbiId);
    if (known && !shouldFollow) {
      const undo = outbox.some(
        ({ change }) => change.type === 'follow' && change.follow.rabbiId === rabbiId,
      );
      enqueue({ type: 'unfollow', follow: known, undo });
    }
    if (!known && shouldFollow) {
      enqueue({ type: 'follow', follow: { rabbiId, createdAt: new Date().toISOString() } });
    }
  };
}
