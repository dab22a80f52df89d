import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Feed } from '@/components/domain/feed/Feed';
import { FeedTabs, type FeedTab } from '@/components/domain/feed/FeedTabs';
import { Stage } from '@/components/domain/feed/Stage';
import { GoalPill } from '@/components/domain/goal/GoalPill';
import { RecapOffer } from '@/components/domain/seder/RecapOffer';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { useLearner } from '@/lib/account';
import { palettes } from '@/lib/theme';

// A navigator, so that each feed keeps its place and only the one in view has the players.
const Feeds = createBottomTabNavigator<Record<FeedTab, undefined>>();

export function FeedScreen(): ReactNode {
  return (
    <Feeds.Navigator
      tabBar={() => null}
      screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
      layout={({ state, navigation, children }) => {
        const tabs = (
          <FeedTabs
            chosen={state.routeNames[state.index]}
            onChoose={(tab) => navigation.navigate(tab)}
          />
        );
        return (
          <Stage inTabs header={<Header tabs={tabs} />}>
            {children}
          </Stage>
        );
      }}
    >
      <Feeds.Screen name="foryou" component={ForYouFeed} options={{ title: 'For You' }} />
      <Feeds.Screen name="following" component={FollowingFeed} options={{ title: 'Following' }} />
    </Feeds.Navigator>
  );
}

function Header({ tabs }: { tabs: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <GoalPill />
      {tabs}
      <RoundButton
        bare
        label="Search"
        icon={IconSearch}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}

function ForYouFeed(): ReactNode {
  return <Feed scope={{ mode: 'foryou' }} offer={<RecapOffer />} />;
}

function FollowingFeed(): ReactNode {
  const navigation = useNavigation();
  const followsAnyone = useLearner((state) => state.data.follows.length > 0);
  if (followsAnyone) return <Feed scope={{ mode: 'following' }} />;

  return (
    <EmptyState
      icon={IconUsers}
      title="Follow a rabbi to fill this feed"
      action={{ label: 'See the rabbis', onPress: () => navigation.navigate('Rabbis') }}
    />
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: palettes.dark.page },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
