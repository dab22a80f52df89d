import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { LIST_PADDING } from '@/components/layout/Screen';
import { CardRow } from './CardRow';

/** Screens' worth of rows that stay mounted. Each mounted clip fetches its poster. */
export const LIST_WINDOW_SIZE = 5;

interface Props<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderRow(item: Item, index: number): ReactNode;
}

/** A list of any length that looks like one card. */
export function CardList<Item>({ renderRow, ...rest }: Props<Item>): ReactNode {
  return (
    <FlatList
      renderItem={({ item, index }) => (
        <CardRow index={index} count={rest.data?.length ?? 0}>
          {renderRow(item, index)}
        </CardRow>
      )}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={LIST_PADDING}
      {...rest}
    />
  );
}
