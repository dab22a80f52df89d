import type { Collection } from '@keva/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollectionClips } from '@/components/domain/collections/CollectionClips';
import { CollectionMenu } from '@/components/domain/collections/CollectionMenu';
import { usePlaySaves } from '@/components/domain/library/usePlaySaves';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCaption } from '@/components/ui/ListCaption';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useLearner } from '@/lib/account';
import { directionOf } from '@/lib/direction';
import { countOf } from '@/lib/format';
import { findCollection } from '@/lib/store/collections';
import { space } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';

export function CollectionScreen({ route, navigation }: ScreenProps<'Collection'>): ReactNode {
  const collection = useLearner((state) => findCollection(state, route.params.collectionId));
  const isDeleted = collection === undefined;

  // The screen closes with its collection, whether that was deleted here or on another phone.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return (
    <Screen
      holdsList
      header={<TopBar right={collection && <CollectionMenu collection={collection} />} />}
    >
      {collection && <Contents collection={collection} />}
    </Screen>
  );
}

function Contents({ collection }: { collection: Collection }): ReactNode {
  const { id, name, clipIds } = collection;
  const navigation = useNavigation();
  const allSaves = useLearner((state) => state.data.saves);
  const saves = useMemo(() => {
    const savesById = new Map(allSaves.map((save) => [save.clipId, save]));
    return clipIds.flatMap((clipId) => savesById.get(clipId) ?? []);
  }, [allSaves, clipIds]);
  const play = usePlaySaves(name, saves);

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={directionOf(name)}>
        {name}
      </Text>
      <ListCaption text={countOf(saves.length, 'clip')}>
        <PillButton
          tone="brand"
          icon={IconPlus}
          text="Add clips"
          label="Add clips"
          onPress={() => navigation.navigate('ChooseClips', { collectionId: id })}
        />
      </ListCaption>
      {saves.length > 0 && (
        <Button icon={IconPlayerPlayFilled} label="Play all" onPress={() => play()} />
      )}
    </View>
  );
  const empty = (
    <EmptyState
      icon={IconBooks}
      title="Nothing here yet"
      detail="Add any of the clips that you have saved."
    />
  );

  return (
    <CollectionClips
      collection={collection}
      saves={saves}
      header={header}
      empty={empty}
      onPlay={play}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.md },
});
