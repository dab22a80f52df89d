import type { Collection, Save } from '@keva/core';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconDownloadOff from '@tabler/icons-react-native/IconDownloadOff';
import IconFolderMinus from '@tabler/icons-react-native/IconFolderMinus';
import IconFolderPlus from '@tabler/icons-react-native/IconFolderPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChooseCollectionsSheet } from '@/components/domain/collections/ChooseCollectionsSheet';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/lib/account';
import { useDownload } from '@/lib/downloads/hooks';
import { setInCollection } from '@/lib/store/collections';
import { DOWNLOAD_ACTIONS } from './DownloadMark';
import { describeSave, SaveSummary } from './SaveRow';
import { useSaveRemoval } from './useSaveRemoval';

interface Props {
  save: Save;
  /** The collection that the sheet was opened in. */
  collection?: Collection;
  onClose: () => void;
}

/** What a long press on a saved clip offers. */
export function SaveSheet({ save, collection, onClose }: Props): ReactNode {
  const { clipId } = save;
  const { store } = useAccount();
  const download = useDownload(clipId);
  const removal = useSaveRemoval(clipId, onClose);
  const [isChoosingCollections, setIsChoosingCollections] = useState(false);

  function toggleDownload(): void {
    download.toggle();
    onClose();
  }

  function takeOutOf(collectionId: string): void {
    setInCollection(store, { collectionId, clipId }, false);
    onClose();
  }

  if (isChoosingCollections) return <ChooseCollectionsSheet clipId={clipId} onClose={onClose} />;
  return (
    <Sheet title={describeSave(save).title} header={<SaveSummary save={save} />} onClose={onClose}>
      <View>
        {save.clip && (
          <>
            <Row
              opens
              icon={IconFolderPlus}
              title="Add to collection"
              onPress={() => setIsChoosingCollections(true)}
            />
            <Row
              icon={download.status === 'none' ? IconDownload : IconDownloadOff}
              title={DOWNLOAD_ACTIONS[download.status]}
              onPress={toggleDownload}
            />
          </>
        )}
        {collection && (
          <Row
            icon={IconFolderMinus}
            title="Remove from this collection"
            onPress={() => takeOutOf(collection.id)}
          />
        )}
        <Row danger icon={IconTrash} title="Remove from My Torah" onPress={removal.start} />
      </View>
      {removal.question}
    </Sheet>
  );
}
