import { SEARCH_RESULT_LIMIT, type SearchResults, type SearchTab } from '@keva/core';
import IconZoomQuestion from '@tabler/icons-react-native/IconZoomQuestion';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_PADDING } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListStatus } from '@/components/ui/ListStatus';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/queries/search';
import { space } from '@/lib/theme';

interface Props<Tab extends SearchTab> {
  tab: Tab;
  text: string;
  renderResult(result: SearchResults[Tab], index: number, all: SearchResults[Tab][]): ReactElement;
}

export function ResultList<Tab extends SearchTab>({
  tab,
  text,
  renderResult,
}: Props<Tab>): ReactNode {
  const search = useSearch(tab, text);
  const results = search.data ?? [];

  return (
    <FlatList
      data={results}
      renderItem={({ item, index }) => renderResult(item, index, results)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_PADDING}
      ListEmptyComponent={
        <ListStatus query={search} skeleton={{ height: 96 }}>
          <EmptyState
            icon={IconZoomQuestion}
            title="Nothing found"
            detail="Try fewer words, or another tab."
          />
        </ListStatus>
      }
      ListFooterComponent={results.length === SEARCH_RESULT_LIMIT ? <MoreNote /> : null}
    />
  );
}

function MoreNote(): ReactNode {
  return (
    <Text variant="small" color="muted" centered style={styles.more}>
      {`These are the first ${SEARCH_RESULT_LIMIT}. Add a word to narrow them down.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  more: { padding: space.md },
});
