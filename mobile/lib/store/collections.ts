import {
  COLLECTED_CLIP_LIMIT,
  COLLECTION_LIMIT,
  collectionNameSchema,
  isNameTaken,
  LIMIT_MESSAGES,
  type Collection,
  type CollectionItem,
} from '@keva/core';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import type { LearnerState, LearnerStore } from './learnerStore';
import { nowAfter } from './timestamps';
import { showToast } from './toasts';

export function findCollection({ data }: LearnerState, id: string): Collection | undefined {
  return data.collections.find((collection) => collection.id === id);
}

/** What it takes for a collection, new or renamed, to stand beside the others. */
export function nameSchemaBeside(others: Collection[]): z.ZodString {
  const takenNames = others.map(({ name }) => name);
  return collectionNameSchema
    .refine((name) => !isNameTaken(name, takenNames), 'You already have a collection by that name.')
    .refine(() => others.length < COLLECTION_LIMIT, LIMIT_MESSAGES.collections);
}

/** Returns its id. */
export function createCollection(store: LearnerStore, name: string): string {
  const collection = { id: randomUUID(), name, createdAt: new Date().toISOString() };
  store.getState().enqueue({ type: 'createCollection', collection });
  return collection.id;
}

export function renameCollection(store: LearnerStore, known: Collection, name: string): void {
  const collection = { id: known.id, name, updatedAt: nowAfter([known.updatedAt]) };
  store.getState().enqueue({ type: 'renameCollection', collection });
}

export function deleteCollection(store: LearnerStore, collectionId: string): void {
  store.getState().enqueue({ type: 'deleteCollection', collectionId });
}

export function moveInCollection(
  store: LearnerStore,
  known: Collection,
  from: number,
  to: number,
): void {
  if (from === to) return;
  const clipIds = [...known.clipIds];
  const moved = clipIds.splice(from, 1);
  clipIds.splice(to, 0, ...moved);

  const collection = { id: known.id, clipIds, reorderedAt: nowAfter([known.reorderedAt]) };
  store.getState().enqueue({ type: 'reorderCollection', collection });
}

export function setInCollection(
  store: LearnerStore,
  item: CollectionItem,
  shouldBeIn: boolean,
): void {
  const { data, enqueue } = store.getState();
  const collectedCount = data.collections.reduce((sum, { clipIds }) => sum + clipIds.length, 0);

  if (!shouldBeIn) enqueue({ type: 'removeFromCollection', item });
  else if (collectedCount < COLLECTED_CLIP_LIMIT) enqueue({ type: 'addToCollection', item });
  else showToast(LIMIT_MESSAGES.collectedClips);
}
