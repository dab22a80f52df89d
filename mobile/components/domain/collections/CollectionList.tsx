import { useNavigation } from '@react-navigation/native';
import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactNode } from 'react';
import { usePullToSync } from '@/components/layout/usePullToSync';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCaption } from '@/components/ui/ListCaption';
import { PillButton } from '@/components/ui/PillButton';
import { Row } from '@/components/ui/Row';
import { useAccount, useLearner } from '@/lib/account';
import { countOf } from '@/lib/format';
import { createCollection } from '@/lib/store/collections';
import { NameSheet } from './NameSheet';

export function CollectionList(): ReactNode {
  const navigation = useNavigation();
  const { store } = useAccount();
  const collections = useLearner((state) => state.data.collections);
  const refreshControl = usePullToSync();
  const [isNaming, setIsNaming] = useState(false);
  const startNew = { label: 'New collection', onPress: () => setIsNaming(true) };

  const header = (
    <ListCaption text={countOf(collections.length, 'collection')}>
      <PillButton tone="brand" icon={IconPlus} text={startNew.label} {...startNew} />
    </ListCaption>
  );

  return (
    <>
      <CardList
        data={collections}
        renderRow={({ id, name, clipIds }) => (
          <Row
            opens
            picture={<IconTile icon={IconBooks} />}
            title={name}
            detail={countOf(clipIds.length, 'clip')}
            onPress={() => navigation.navigate('Collection', { collectionId: id })}
          />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={collections.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon={IconBooks}
            title="Gather clips that belong together"
            detail="For the Shabbat table, say, or for a hard day."
            action={startNew}
          />
        }
      />
      {isNaming && (
        <NameSheet
          onName={(name) => createCollection(store, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
