import type { Clip, RabbiSummary, Recap, TranscriptHit } from '@keva/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** A clip, and the place that its player had reached. */
export type Moment = { clip: Clip; positionMs: number };

export type TabRoutes = {
  Feed: undefined;
  Seder: undefined;
  MyTorah: undefined;
};

export type Routes = {
  Welcome: undefined;
  Email: undefined;
  Code: { address: string };
  ChooseRabbis: undefined;
  ChooseGoal: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Rabbis: undefined;
  Rabbi: { rabbi: RabbiSummary };
  RabbiClips: { rabbi: RabbiSummary; index: number };
  Topic: { topic: string };
  Transcript: Moment;
  Search: undefined;
  SearchHits: { text: string; hits: TranscriptHit[]; index: number };
  SavedClips: { title: string; clipIds: string[] };
  Collection: { collectionId: string };
  ChooseClips: { collectionId: string };
  Recap: { recap: Recap };
  ShareMoment: Moment;
  ShareRecap: { recap: Recap };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

declare global {
  // React Navigation takes the app's routes only through this namespace and interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

/** Goes to a tab from anywhere, closing the screens above it. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
