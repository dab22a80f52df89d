import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import type { ScreenReader } from './services';

export function watchScreenReader(): ScreenReader {
  const store = createStore<boolean>(() => false);
  const report = (isOn: boolean): void => store.setState(isOn);

  void AccessibilityInfo.isScreenReaderEnabled().then(report);
  AccessibilityInfo.addEventListener('screenReaderChanged', report);

  return { isOn: store.getState, subscribe: store.subscribe };
}
