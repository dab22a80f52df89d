import { useState, type ReactNode } from 'react';
import { CollectionList } from '@/components/domain/collections/CollectionList';
import { SavedList } from '@/components/domain/library/SavedList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Segments } from '@/components/ui/Segments';
import { useSyncOnFocus } from '@/lib/sync/useSyncOnFocus';

const SEGMENTS = [
  { value: 'saved', label: 'Saved' },
  { value: 'collections', label: 'Collections' },
] as const;

export function MyTorahScreen(): ReactNode {
  const [segment, setSegment] = useState<'saved' | 'collections'>('saved');
  useSyncOnFocus();

  const header = (
    <>
      <TabHeader title="My Torah" />
      <Segments options={SEGMENTS} chosen={segment} onChoose={setSegment} />
    </>
  );

  return (
    <Screen inTabs holdsList header={header}>
      {segment === 'saved' ? <SavedList /> : <CollectionList />}
    </Screen>
  );
}
