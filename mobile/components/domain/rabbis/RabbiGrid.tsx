import type { Rabbi } from '@keva/core';
import IconUserSearch from '@tabler/icons-react-native/IconUserSearch';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { LIST_PADDING } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListStatus } from '@/components/ui/ListStatus';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { countOf } from '@/lib/format';
import { loadMore } from '@/lib/queries/paged';
import { useRabbis } from '@/lib/queries/rabbis';
import { useSearch, useSearchText } from '@/lib/queries/search';
import { space } from '@/lib/theme';

/** Narrower than this, counting larger text as a narrower screen, three cards do not fit a row. */
const THREE_COLUMN_WIDTH = 340;

interface Props {
  intro: ReactNode;
  chosenIds: string[];
  onChange: (rabbiId: string, isChosen: boolean) => void;
}

export function RabbiGrid({ intro, chosenIds, onChange }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const searchText = useSearchText(typed);
  const all = useRabbis();
  const found = useSearch('rabbis', searchText);
  const rabbis = searchText ? found : all;

  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale < THREE_COLUMN_WIDTH ? 2 : 3;
  const cardWidth = (width - 2 * LIST_PADDING.padding - (columns - 1) * space.sm) / columns;

  function renderCard({ id, name, photoUrl, clipCount }: Rabbi): ReactElement {
    const isChosen = chosenIds.includes(id);
    return (
      <Choice
        role="checkbox"
        label={`${name}, ${countOf(clipCount, 'clip')}`}
        isChosen={isChosen}
        onPress={() => onChange(id, !isChosen)}
        style={[styles.card, { width: cardWidth }]}
      >
        <Avatar uri={photoUrl} size={76} />
        <Text variant="smallStrong" centered style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {countOf(clipCount, 'clip')}
        </Text>
        <View style={styles.tick}>{isChosen && <Tick isOn />}</View>
      </Choice>
    );
  }

  return (
    <FlatList
      key={columns}
      data={rabbis.data}
      numColumns={columns}
      renderItem={({ item }) => renderCard(item)}
      onEndReached={() => !searchText && loadMore(all)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View style={styles.header}>
          {intro}
          <SearchField label="Search rabbis" text={typed} onChange={setTyped} />
        </View>
      }
      ListFooterComponent={
        <ListStatus
          query={rabbis}
          skeleton={{ height: 150, widths: Array(2 * columns).fill(cardWidth) }}
        >
          <EmptyState
            icon={IconUserSearch}
            title={searchText ? 'No rabbi by that name' : 'No rabbis yet'}
            detail={searchText ? 'Try part of the name.' : 'Lessons are on their way.'}
            action={searchText ? undefined : { label: 'Check again', onPress: () => all.refetch() }}
          />
        </ListStatus>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.lg },
  row: { gap: space.sm, marginBottom: space.sm },
  card: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
  name: { marginTop: space.sm },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
});
