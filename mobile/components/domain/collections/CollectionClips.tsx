import type { Collection, Save } from '@keva/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { describeSave, SaveRow } from '@/components/domain/library/SaveRow';
import { SaveSheet } from '@/components/domain/library/SaveSheet';
import { LIST_PADDING } from '@/components/layout/Screen';
import { LIST_WINDOW_SIZE } from '@/components/ui/CardList';
import { CardRow } from '@/components/ui/CardRow';
import { useAccount } from '@/lib/account';
import { moveInCollection } from '@/lib/store/collections';
import { space } from '@/lib/theme';
import { MoveControls } from './MoveControls';

/** Only the handles' column takes a drag, which leaves the rest to scrolling and the back swipe. */
const HANDLE_COLUMN = { right: 0, width: 80 };

interface Props {
  collection: Collection;
  saves: Save[];
  header: ReactElement;
  empty: ReactElement;
  onPlay: (from: Save) => void;
}

/** A collection's clips, in an order that the learner can change. */
export function CollectionClips({ collection, saves, header, empty, onPlay }: Props): ReactNode {
  const { store } = useAccount();
  const [heldSave, setHeldSave] = useState<Save | null>(null);

  function renderItem({ item: save, drag }: RenderItemParams<Save>): ReactNode {
    const index = saves.indexOf(save);
    return (
      <ScaleDecorator activeScale={1.03}>
        <CardRow index={index} count={saves.length}>
          <View style={styles.row}>
            <SaveRow
              save={save}
              onPress={() => (save.clip ? onPlay(save) : setHeldSave(save))}
              onLongPress={() => setHeldSave(save)}
              style={styles.fill}
            />
            <MoveControls
              title={describeSave(save).title}
              index={index}
              count={saves.length}
              onDrag={drag}
              onMove={(to) => moveInCollection(store, collection, index, to)}
            />
          </View>
        </CardRow>
      </ScaleDecorator>
    );
  }

  return (
    <>
      <DraggableFlatList
        data={saves}
        keyExtractor={({ clipId }) => clipId}
        renderItem={renderItem}
        onDragEnd={({ from, to }) => moveInCollection(store, collection, from, to)}
        dragHitSlop={HANDLE_COLUMN}
        windowSize={LIST_WINDOW_SIZE}
        containerStyle={styles.fill}
        style={styles.list}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
      {heldSave && (
        <SaveSheet save={heldSave} collection={collection} onClose={() => setHeldSave(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { height: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
