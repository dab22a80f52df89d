import type { ReactNode } from 'react';
import { NoSaves } from '@/components/domain/library/SavedList';
import { SaveRow } from '@/components/domain/library/SaveRow';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Tick } from '@/components/ui/Tick';
import { useAccount, useLearner } from '@/lib/account';
import { findCollection, setInCollection } from '@/lib/store/collections';
import type { ScreenProps } from '@/navigation/routes';

/** Ticks the saved clips that belong in one collection. */
export function ChooseClipsScreen({ route, navigation }: ScreenProps<'ChooseClips'>): ReactNode {
  const { collectionId } = route.params;
  const { store } = useAccount();
  const saves = useLearner((state) => state.data.saves);
  const collection = useLearner((state) => findCollection(state, collectionId));

  return (
    <Screen
      holdsList
      header={<TopBar title={collection?.name} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <CardList
        data={saves.filter(({ clip }) => clip !== null)}
        keyExtractor={({ clipId }) => clipId}
        renderRow={(save) => {
          const { clipId } = save;
          const isIn = collection?.clipIds.includes(clipId) ?? false;
          return (
            <SaveRow
              role="checkbox"
              aria-checked={isIn}
              haptic="chose"
              save={save}
              onPress={() => setInCollection(store, { collectionId, clipId }, !isIn)}
            >
              <Tick isOn={isIn} />
            </SaveRow>
          );
        }}
        ListEmptyComponent={NoSaves}
      />
    </Screen>
  );
}
