import type { CollectionItem } from '@keva/core';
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
      return {
        method: 'DELETE',
        path: `/follows/${rabbiId}`,
        query: { createdAt, undo: `${change.undo}` },
      };
    }
    case 'save': {
      const { clipId, savedAt } = change.save;
      return { method: 'PUT', path: `/saves/${clipId}`, body: { savedAt } };
    }
    case 'unsave': {
      const { clipId, savedAt } = change.save;
      return {
        method: 'DELETE',
        path: `/saves/${clipId}`,
        query: { savedAt, undo: `${change.undo}` },
      };
    }
    case 'markOffline': {
      const { clipId, ...body } = change.mark;
      return { method: 'PUT', path: `/saves/${clipId}/offline`, body };
    }
    case 'createCollection': {
      const { id, ...body } = change.collection;
      return { method: 'PUT', path: `/collections/${id}`, body };
    }
    case 'renameCollection': {
      const { id, ...body } = change.collection;
      return { method: 'PATCH', path: `/collections/${id}`, body };
    }
    case 'reorderCollection': {
      const { id, ...body } = change.collection;
      return { method: 'PUT', path: `/collections/${id}/order`, body };
    }
    case 'deleteCollection':
      return { method: 'DELETE', path: `/collections/${change.collectionId}` };
    case 'addToCollection':
      return { method: 'PUT', path: pathOf(change.item) };
    case 'removeFromCollection':
      return { method: 'DELETE', path: pathOf(change.item) };
  }
}

function pathOf({ collectionId, clipId }: CollectionItem): string {
  return `/collections/${collectionId}/clips/${clipId}`;
}
