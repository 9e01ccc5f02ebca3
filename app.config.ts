import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Skysill',
  slug: 'skysill',
  scheme: 'skysill',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.skysill' },
  android: { package: 'app.skysill' },
  plugins: ['expo-router'],
  extra: { apiUrl: process.env.SKYSILL_API_URL },
};

export default config;
