import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the learner can see this screen: it is the focused one, and the app is in front. */
export function useIsInFront(): boolean {
  const isAppActive = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && isAppActive;
}
