import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import manifest from './package.json';

// Written from the folder above, so that the paths also hold for a project beside this one.
const ASSETS = '../mobile/assets';
const DEEP_BLUE = '#122752';
const APP_ID = process.env.KEVA_APP_ID ?? 'app.keva.mobile';
const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** The template and the libraries ask for these, and Keva uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Keva',
  slug: 'keva',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSETS}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Asked for by the share sheet, when the learner chooses "Save Image".
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Keva adds the card that you chose to save.' },
  },
  android: {
    package: APP_ID,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: `${ASSETS}/adaptive-icon.png`, backgroundColor: DEEP_BLUE },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${ASSETS}/splash-icon.png`, imageWidth: 160, backgroundColor: DEEP_BLUE },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
  ],
};

if (GOOGLE_IOS_CLIENT_ID) {
  // Google returns to the app by a URL scheme, which is the client id backward.
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  config.plugins?.push(['react-native-nitro-google-signin', { iosUrlScheme }]);
}

// Keva's own words are English, so a phone that is set to Hebrew must not mirror its screens.
export default withAndroidManifest(config, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  application.$['android:supportsRtl'] = 'false';
  return android;
});
