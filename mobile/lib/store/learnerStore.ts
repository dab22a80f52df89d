import type { LocalDate, Snapshot, WatchEvent } from '@keva/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { applyChange } from '@/lib/sync/applyChange';
import { supersedes, type Change } from '@/lib/sync/changes';
import { deviceDate } from './deviceDate';
import { readStored, type Stored } from './storage';

const BEFORE_FIRST_SYNC: Snapshot = {
  learner: { email: null, displayName: null },
  goalChanges: [],
  dayTotals: [],
  recap: null,
  follows: [],
  saves: [],
  collections: [],
};

type StoredState = Pick<Stored, 'synced' | 'outbox' | 'draft' | 'preferences'>;
type Pending = Pick<LearnerState, 'outbox' | 'data'>;

export interface LearnerState extends StoredState {
  /** What screens show: the last snapshot with the outbox applied. */
  data: Snapshot;
  deviceDate: LocalDate;
  enqueue(change: Change): void;
  saveDraft(draft: WatchEvent): void;
  /** Moves the viewing in progress to the outbox, in one step. */
  finishDraft(event: WatchEvent): void;
  acceptSnapshot(synced: Stored['synced']): void;
  setPreferences(preferences: Stored['preferences']): void;
}

export type LearnerStore = StoreApi<LearnerState>;

export async function openLearnerStore(learnerId: string): Promise<LearnerStore> {
  const [synced, outbox, draft, preferences] = await Promise.all([
    readStored(learnerId, 'synced'),
    readStored(learnerId, 'outbox'),
    readStored(learnerId, 'draft'),
    readStored(learnerId, 'preferences'),
  ]);
  // iOS writes keys one by one, so a kill can leave an event both in the outbox and as the draft.
  const isDraftQueued = outbox?.some(
    ({ change }) => change.type === 'watch' && change.event.id === draft?.id,
  );
  const store = createLearnerStore({
    synced,
    outbox: outbox ?? [],
    draft,
    preferences: preferences ?? {},
  });

  if (isDraftQueued) store.setState({ draft: null });
  else if (draft) store.getState().finishDraft(draft);
  return store;
}

function createLearnerStore(stored: StoredState): LearnerStore {
  return createStore<LearnerState>((set) => ({
    ...stored,
    ...pendingAfter(stored.synced, stored.outbox),
    deviceDate: deviceDate(),

    enqueue: (change) => set((state) => withChange(state, change)),
    saveDraft: (draft) => set({ draft }),
    finishDraft: (event) =>
      set((state) => ({ ...withChange(state, { type: 'watch', event }), draft: null })),
    acceptSnapshot: (fresh) =>
      set((state) => {
        // What has not changed keeps its identity, and so is neither drawn nor written again.
        const synced = replaceEqualDeep(state.synced, fresh);
        return { synced, ...pendingAfter(synced, state.outbox) };
      }),
    setPreferences: (changed) =>
      set((state) => ({ preferences: { ...state.preferences, ...changed } })),
  }));
}

function withChange({ synced, outbox, data }: LearnerState, change: Change): Pending {
  const lastNumber = outbox.at(-1)?.number ?? synced?.sentThrough ?? 0;
  const entry = { number: lastNumber + 1, key: randomUUID(), change };
  const stillNeeded = outbox.filter((earlier) => !supersedes(change, earlier.change));
  return { outbox: [...stillNeeded, entry], data: applyChange(data, change) };
}

function pendingAfter(synced: Stored['synced'], entries: Stored['outbox']): Pending {
  const outbox = entries.filter((entry) => entry.number > (synced?.sentThrough ?? 0));
  const changes = outbox.map((entry) => entry.change);
  return { outbox, data: changes.reduce(applyChange, synced?.snapshot ?? BEFORE_FIRST_SYNC) };
}
