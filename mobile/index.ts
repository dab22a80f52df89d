import { createPhoneServices } from '@/lib/services/phone';
import { phoneSignInProviders } from '@/lib/services/signInProviders';
import { registerApp } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Build Keva with EXPO_PUBLIC_API_URL set to the server’s address.');

const signInProviders = phoneSignInProviders({
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

registerApp(createPhoneServices(apiUrl, signInProviders));
