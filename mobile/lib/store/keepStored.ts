import type { StoreApi } from 'zustand';
import { writeStored, type Stored, type StoredName } from './storage';
import { showToast } from './toasts';

const RETRY_MS = 2000;

/**
 * Writes the named fields of a store to the phone as they change, those that changed together in one
 * write. A write that fails is reported once and tried until it succeeds. Returns its stop.
 */
export function keepStored<Name extends StoredName>(
  learnerId: string,
  store: Pick<StoreApi<Pick<Stored, Name>>, 'getState' | 'getInitialState' | 'subscribe'>,
  names: Name[],
): () => void {
  let written = store.getInitialState();
  let isWriting = false;
  let isFailing = false;
  let isStopped = false;

  async function writeChanges(): Promise<void> {
    const state = store.getState();
    const changed = names.filter((name) => state[name] !== written[name]);
    if (isWriting || isStopped || changed.length === 0) return;

    isWriting = true;
    try {
      await writeStored(learnerId, Object.fromEntries(changed.map((name) => [name, state[name]])));
      written = state;
      isFailing = false;
    } catch {
      if (!isFailing) showToast('Keva couldn’t save to this phone. Is its storage full?');
      isFailing = true;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    isWriting = false;
    void writeChanges();
  }

  const unsubscribe = store.subscribe(() => void writeChanges());
  void writeChanges();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
