import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import phoneConfig from '../mobile/app.config';

const config: ExpoConfig = {
  ...phoneConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: phoneConfig.icon },
};

export default config;
