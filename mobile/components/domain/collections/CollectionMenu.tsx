import type { Collection } from '@keva/core';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { RoundButton } from '@/components/ui/RoundButton';
import { useAccount } from '@/lib/account';
import { deleteCollection, renameCollection } from '@/lib/store/collections';
import { NameSheet } from './NameSheet';

/** The buttons that rename and delete a collection, with what each opens. */
export function CollectionMenu({ collection }: { collection: Collection }): ReactNode {
  const { store } = useAccount();
  const [opened, setOpened] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setOpened(null);

  return (
    <>
      <RoundButton
        label="Rename collection"
        icon={IconPencil}
        onPress={() => setOpened('rename')}
      />
      <RoundButton label="Delete collection" icon={IconTrash} onPress={() => setOpened('delete')} />
      {opened === 'rename' && (
        <NameSheet
          collection={collection}
          onName={(name) => renameCollection(store, collection, name)}
          onClose={close}
        />
      )}
      {opened === 'delete' && (
        <Confirmation
          title="Delete this collection?"
          message="Its clips stay in My Torah."
          confirmLabel="Delete"
          onConfirm={() => deleteCollection(store, collection.id)}
          onCancel={close}
        />
      )}
    </>
  );
}
