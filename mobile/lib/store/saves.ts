import { LIMIT_MESSAGES, SAVE_LIMIT, type ClipFacts, type Save } from '@keva/core';
import type { LearnerState, LearnerStore } from './learnerStore';
import { nowAfter } from './timestamps';
import { showToast } from './toasts';

export function findSave({ data }: LearnerState, clipId: string): Save | undefined {
  return data.saves.find((save) => save.clipId === clipId);
}

/** Changes nothing for a clip that is saved already. Returns whether the clip is now saved. */
export function saveClip(
  store: LearnerStore,
  { id, title, rabbi, durationSec }: ClipFacts,
): boolean {
  const state = store.getState();
  const { saves } = state.data;
  if (findSave(state, id)) return true;
  if (saves.length >= SAVE_LIMIT) {
    showToast(LIMIT_MESSAGES.saves);
    return false;
  }

  const savedAt = nowAfter(saves.slice(0, 1).map((newest) => newest.savedAt));
  const clip = { title, rabbiName: rabbi.name, durationSec };
  state.enqueue({ type: 'save', save: { clipId: id, savedAt, offlineRequested: false, clip } });
  return true;
}

export function removeSave(store: LearnerStore, clipId: string): void {
  const state = store.getState();
  const known = findSave(state, clipId);
  if (!known) return;
  const undo = state.outbox.some(
    ({ change }) => change.type === 'save' && change.save.clipId === clipId,
  );
  state.enqueue({ type: 'unsave', save: { clipId, savedAt: known.savedAt }, undo });
}

export function markOffline(store: LearnerStore, clipId: string, offlineRequested: boolean): void {
  const state = store.getState();
  const known = findSave(state, clipId);
  if (!known || known.offlineRequested === offlineRequested) return;
  state.enqueue({ type: 'markOffline', mark: { clipId, offlineRequested } });
}
