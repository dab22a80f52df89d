import Constants from 'expo-constants';
import { registerApp } from '@/App';
import { createPhoneServices } from '@/lib/services/phone';

// The API runs on the computer that served this bundle.
const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');

registerApp(createPhoneServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`));
