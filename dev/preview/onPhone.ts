import Constants from 'expo-constants';
import { registerApp } from '@/App';
import { createPhoneServices } from '@/lib/services/phone';
import { standInProviders } from './standInProviders';

// The API runs on the computer that served this bundle.
const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;

// All is the phone's own but Apple and Google, which sign in only an app registered with them.
registerApp(createPhoneServices(apiUrl, standInProviders(apiUrl)));
