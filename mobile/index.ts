import { createPhoneServices } from '@/lib/services/phone';
import { registerApp } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Build Keva with EXPO_PUBLIC_API_URL set to the server’s address.');

registerApp(createPhoneServices(apiUrl));
