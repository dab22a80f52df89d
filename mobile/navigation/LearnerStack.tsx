import type { ReactNode } from 'react';
import { useLearner } from '@/lib/account';
import { ChooseClipsScreen } from '@/screens/ChooseClipsScreen';
import { ChooseGoalScreen } from '@/screens/ChooseGoalScreen';
import { ChooseRabbisScreen } from '@/screens/ChooseRabbisScreen';
import { CollectionScreen } from '@/screens/CollectionScreen';
import { FirstSyncScreen } from '@/screens/FirstSyncScreen';
import { RabbiClipsScreen } from '@/screens/RabbiClipsScreen';
import { RabbiScreen } from '@/screens/RabbiScreen';
import { RabbisScreen } from '@/screens/RabbisScreen';
import { RecapScreen } from '@/screens/RecapScreen';
import { SavedClipsScreen } from '@/screens/SavedClipsScreen';
import { SearchHitsScreen } from '@/screens/SearchHitsScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareMomentScreen } from '@/screens/ShareMomentScreen';
import { ShareRecapScreen } from '@/screens/ShareRecapScreen';
import { TopicScreen } from '@/screens/TopicScreen';
import { TranscriptScreen } from '@/screens/TranscriptScreen';
import { Stack } from './routes';
import { Tabs } from './Tabs';

export function LearnerStack(): ReactNode {
  const hasSynced = useLearner((state) => state.synced !== null);
  const hasGoal = useLearner((state) => state.data.goalChanges.length > 0);
  if (!hasSynced) return <FirstSyncScreen />;
  if (!hasGoal) return <Onboarding />;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Rabbis" component={RabbisScreen} />
      <Stack.Screen name="Rabbi" component={RabbiScreen} />
      <Stack.Screen name="RabbiClips" component={RabbiClipsScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      <Stack.Screen name="Transcript" component={TranscriptScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="SearchHits" component={SearchHitsScreen} />
      <Stack.Screen name="Recap" component={RecapScreen} />
      <Stack.Screen name="SavedClips" component={SavedClipsScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="ChooseClips" component={ChooseClipsScreen} />
      <Stack.Screen name="ShareMoment" component={ShareMomentScreen} />
      <Stack.Screen name="ShareRecap" component={ShareRecapScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

/** The learner's data says how far they came, so they resume there on any phone. */
function Onboarding(): ReactNode {
  const hasRabbis = useLearner((state) => state.data.follows.length > 0);
  return (
    <Stack.Navigator
      initialRouteName={hasRabbis ? 'ChooseGoal' : 'ChooseRabbis'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="ChooseRabbis" component={ChooseRabbisScreen} />
      <Stack.Screen name="ChooseGoal" component={ChooseGoalScreen} />
    </Stack.Navigator>
  );
}
