import { addToDayTotals, freeName, reorder, type Collection, type Snapshot } from '@keva/core';
import type { Change } from './changes';

/** The learner's data as it will be once the server has the change. */
export function applyChange(data: Snapshot, change: Change): Snapshot {
  return { ...data, ...changedFields(data, change) };
}

function changedFields(data: Snapshot, change: Change): Partial<Snapshot> {
  const { follows, saves, collections } = data;
  switch (change.type) {
    case 'watch':
      return { dayTotals: addToDayTotals(data.dayTotals, change.event) };
    case 'setGoal':
      return { goalChanges: [...data.goalChanges, change.goalChange] };

    case 'follow':
      return { follows: [...without(follows, 'rabbiId', change.follow.rabbiId), change.follow] };
    case 'unfollow':
      return { follows: without(follows, 'rabbiId', change.follow.rabbiId) };

    case 'save':
      return { saves: [change.save, ...without(saves, 'clipId', change.save.clipId)] };
    case 'unsave':
      return {
        saves: without(saves, 'clipId', change.save.clipId),
        collections: collections.map((each) => withoutClip(each, change.save.clipId)),
      };
    case 'markOffline': {
      const { mark } = change;
      return {
        saves: saves.map((save) => (save.clipId === mark.clipId ? { ...save, ...mark } : save)),
      };
    }

    case 'createCollection': {
      const { id, createdAt } = change.collection;
      const name = nameAmong(collections, change.collection);
      const times = { createdAt, updatedAt: createdAt, reorderedAt: createdAt };
      return { collections: [...collections, { id, name, clipIds: [], ...times }] };
    }
    case 'deleteCollection':
      return { collections: without(collections, 'id', change.collectionId) };
    case 'renameCollection': {
      const { id, updatedAt } = change.collection;
      return edit(collections, id, () => ({
        name: nameAmong(collections, change.collection),
        updatedAt,
      }));
    }
    case 'reorderCollection': {
      const { id, clipIds, reorderedAt } = change.collection;
      return edit(collections, id, (known) => ({
        clipIds: reorder(known.clipIds, clipIds),
        reorderedAt,
      }));
    }
    case 'addToCollection': {
      const { collectionId, clipId } = change.item;
      return edit(collections, collectionId, (known) => ({
        clipIds: [...new Set([...known.clipIds, clipId])],
      }));
    }
    case 'removeFromCollection': {
      const { collectionId, clipId } = change.item;
      return edit(collections, collectionId, (known) => withoutClip(known, clipId));
    }
  }
}

function without<Item>(items: Item[], field: keyof Item, value: string): Item[] {
  return items.filter((item) => item[field] !== value);
}

function withoutClip(collection: Collection, clipId: string): Collection {
  return { ...collection, clipIds: collection.clipIds.filter((id) => id !== clipId) };
}

function nameAmong(collections: Collection[], { id, name }: { id: string; name: string }): string {
  const takenNames = without(collections, 'id', id).map((other) => other.name);
  return freeName(name, takenNames);
}

function edit(
  collections: Collection[],
  id: string,
  changesTo: (collection: Collection) => Partial<Collection>,
): Pick<Snapshot, 'collections'> {
  return {
    collections: collections.map((each) =>
      each.id === id ? { ...each, ...changesTo(each) } : each,
    ),
  };
}
