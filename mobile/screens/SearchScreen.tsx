import type { SearchTab } from '@keva/core';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchResults } from '@/components/domain/search/SearchResults';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layout/Screen';
import { BackButton } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { useAccount } from '@/lib/account';
import { useIsOnline } from '@/lib/connection';
import { useSearchText } from '@/lib/queries/search';
import { space } from '@/lib/theme';

const TABS = [
  { value: 'rabbis', label: 'Rabbis' },
  { value: 'topics', label: 'Topics' },
  { value: 'transcripts', label: 'In transcripts' },
] as const;

const INVITATIONS: Record<SearchTab, { title: string; detail: string }> = {
  rabbis: { title: 'Find a rabbi', detail: 'Two letters of the name are enough.' },
  topics: { title: 'Find a topic', detail: 'Shabbat or Shabbos: spell it your way.' },
  transcripts: { title: 'Find a moment', detail: 'Type a few words that you heard in a lesson.' },
};

export function SearchScreen(): ReactNode {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<SearchTab>('rabbis');
  const [typed, setTyped] = useState('');
  const text = useSearchText(typed);

  const header = (
    <>
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.field}>
          <SearchField label="Search Keva" text={typed} onChange={setTyped} autoFocus />
        </View>
      </View>
      <Segments options={TABS} chosen={tab} onChoose={setTab} />
    </>
  );

  if (!isOnline) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={IconWifiOff}
          title="Search needs a connection"
          action={{ label: 'Try again', onPress: () => sync.now() }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} holdsList={text !== ''}>
      {text ? (
        <SearchResults tab={tab} text={text} />
      ) : (
        <EmptyState icon={IconSearch} {...INVITATIONS[tab]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  field: { flex: 1 },
});
