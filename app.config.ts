import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import permissionPrompts from './src/i18n/permission-prompts.json';

const APPLICATION_ID = 'app.skysill';
const englishPrompts = permissionPrompts.en.ios;
const apiUrl = process.env.SKYSILL_API_URL;

// Expo sets NODE_ENV to "production" when it bundles a release.
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `A release requires SKYSILL_API_URL to start with https://, received "${apiUrl}"`,
  );
}

const privacyManifests: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: ['CoarseLocation', 'SearchHistory'].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // The app's own preferences, and those of the App Group that it shares with the widget.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

const config: ExpoConfig = {
  name: 'Skysill',
  slug: 'skysill',
  scheme: 'skysill',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    infoPlist: { ...englishPrompts, CFBundleAllowMixedLocalizations: true },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@bacons/apple-targets',
    [
      'expo-build-properties',
      // Notifee ships its Android core inside its package. The path is relative to android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['./plugins/with-notification-icon', { icon: './assets/brand/notification-icon.png' }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPrompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 160,
        backgroundColor: '#f1f4f8',
        dark: { backgroundColor: '#0b1119' },
      },
    ],
  ],
  extra: { apiUrl },
};

export default config;
