import { useNavigation } from '@react-navigation/native';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Feed } from '@/components/domain/feed/Feed';
import { FeedTabs, type FeedTab } from '@/components/domain/feed/FeedTabs';
import { Stage } from '@/components/domain/feed/Stage';
import { GoalPill } from '@/components/domain/goal/GoalPill';
import { RecapOffer } from '@/components/domain/seder/RecapOffer';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { useLearner } from '@/lib/account';

export function FeedScreen(): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<FeedTab>('foryou');

  const header = (
    <View style={styles.bar}>
      <GoalPill />
      <FeedTabs chosen={tab} onChoose={setTab} />
      <RoundButton
        bare
        label="Search"
        icon={IconSearch}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );

  return (
    <Stage inTabs header={header}>
      {tab === 'foryou' ? (
        <Feed scope={{ mode: 'foryou' }} offer={<RecapOffer />} />
      ) : (
        <FollowingFeed />
      )}
    </Stage>
  );
}

function FollowingFeed(): ReactNode {
  const navigation = useNavigation();
  const followsAnyone = useLearner((state) => state.data.follows.length > 0);
  // The server builds this feed from the follows that it has, so it starts again when they change.
  const syncedFollows = useLearner(({ synced }) =>
    synced?.snapshot.follows.map(({ rabbiId }) => rabbiId).join(),
  );
  if (followsAnyone) return <Feed key={syncedFollows} scope={{ mode: 'following' }} />;

  return (
    <EmptyState
      icon={IconUsers}
      title="Follow a rabbi to fill this feed"
      action={{ label: 'See the rabbis', onPress: () => navigation.navigate('Rabbis') }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
