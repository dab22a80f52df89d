import type { Call } from '@/lib/api';
import type { Change } from './changes';

/** The request that carries a change. Watch events have none of their own: they go in batches. */
export function callFor(change: Exclude<Change, { type: 'watch' }>, device: Call['query']): Call {
  switch (change.type) {
    case 'setGoal':
      return { method: 'PUT', path: '/goal', query: device, body: change.goalChange };
    case 'follow': {
      const { rabbiId, createdAt } = change.follow;
      return { method: 'PUT', path: `/follows/${rabbiId}`, body: { createdAt } };
    }
    case 'unfollow': {
      const { rabbiId, createdAt } = change.follow;
      return { method: 'DELETE', path: `/follows/${rabbiId}`, query: { createdAt } };
    }
  }
}
