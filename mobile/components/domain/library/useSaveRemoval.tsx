import { useState, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { useAccount } from '@/lib/account';
import { useDownload } from '@/lib/downloads/hooks';
import { countOf } from '@/lib/format';
import { removeSave } from '@/lib/store/saves';
import { showToast } from '@/lib/store/toasts';

interface SaveRemoval {
  /** Removes the save at once, or asks first if the clip is in a collection. */
  start(): void;
  /** The dialog, to be rendered. */
  question: ReactNode;
}

export function useSaveRemoval(clipId: string, onRemoved?: () => void): SaveRemoval {
  const { store } = useAccount();
  const isDownloaded = useDownload(clipId).status === 'done';
  const [collectionsAtStake, setCollectionsAtStake] = useState(0);

  function remove(): void {
    setCollectionsAtStake(0);
    removeSave(store, clipId);
    showToast(
      isDownloaded ? 'Removed from My Torah, with its download.' : 'Removed from My Torah.',
    );
    onRemoved?.();
  }

  function start(): void {
    const holders = store
      .getState()
      .data.collections.filter(({ clipIds }) => clipIds.includes(clipId));
    if (holders.length > 0) setCollectionsAtStake(holders.length);
    else remove();
  }

  const question = collectionsAtStake > 0 && (
    <Confirmation
      title="Remove from My Torah?"
      message={`This also takes the clip out of ${countOf(collectionsAtStake, 'collection')}.`}
      confirmLabel="Remove"
      onConfirm={remove}
      onCancel={() => setCollectionsAtStake(0)}
    />
  );
  return { start, question };
}
