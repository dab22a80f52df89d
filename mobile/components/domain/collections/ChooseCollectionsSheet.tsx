import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tick } from '@/components/ui/Tick';
import { useAccount, useLearner } from '@/lib/account';
import { createCollection, setInCollection } from '@/lib/store/collections';
import { NameSheet } from './NameSheet';

/** Puts one clip in the collections that are ticked. */
export function ChooseCollectionsSheet({
  clipId,
  onClose,
}: {
  clipId: string;
  onClose: () => void;
}): ReactNode {
  const { store } = useAccount();
  const collections = useLearner((state) => state.data.collections);
  const [isNaming, setIsNaming] = useState(false);

  function addToNew(name: string): void {
    setInCollection(store, { collectionId: createCollection(store, name), clipId }, true);
  }

  if (isNaming) return <NameSheet onName={addToNew} onClose={() => setIsNaming(false)} />;
  return (
    <Sheet title="Add to collection" onClose={onClose}>
      <View>
        <Row icon={IconPlus} title="New collection" onPress={() => setIsNaming(true)} />
        {collections.map(({ id, name, clipIds }) => {
          const isIn = clipIds.includes(clipId);
          return (
            <Row
              key={id}
              role="checkbox"
              aria-checked={isIn}
              haptic="chose"
              icon={IconBooks}
              title={name}
              onPress={() => setInCollection(store, { collectionId: id, clipId }, !isIn)}
            >
              <Tick isOn={isIn} />
            </Row>
          );
        })}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
