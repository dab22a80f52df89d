import type { ExpoConfig } from 'expo/config';

// Written from the folder above, so that the paths also hold for a project beside this one.
const ASSETS = '../mobile/assets';
const DEEP_BLUE = '#122752';
const APP_ID = process.env.KEVA_APP_ID ?? 'app.keva.mobile';

const config: ExpoConfig = {
  name: 'Keva',
  slug: 'keva',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSETS}/icon.png`,
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${ASSETS}/adaptive-icon.png`, backgroundColor: DEEP_BLUE },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${ASSETS}/splash-icon.png`, imageWidth: 160, backgroundColor: DEEP_BLUE },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
