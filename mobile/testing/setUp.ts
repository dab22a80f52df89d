import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useToast } from '@/lib/store/toasts';
import { resetPhone } from './phone';
import { videoPlayers } from './expoVideo';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => jest.requireActual('./phone').expoNetwork);
jest.mock('expo-video', () => jest.requireActual('./expoVideo'));
Image.clearDiskCache = async () => true;

beforeEach(async () => {
  // Noon on a Monday, in whatever zone the tests run in.
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00') });
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  useToast.setState({ message: null });
  videoPlayers.length = 0;
  resetPhone();
});
