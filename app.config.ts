import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const BACKGROUND_COLOR = '#0D1110';
const TINT_COLOR = '#8FC7A3';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const ENGLISH_PURPOSES = {
  NSLocationWhenInUseUsageDescription:
    'Shirube shows your position on the map, records your climb with the screen off, and warns you when you leave the route.',
  NSCameraUsageDescription: 'Shirube adds the photos and videos that you take to your trip record.',
  NSMicrophoneUsageDescription: 'Shirube records sound with your videos.',
  NSPhotoLibraryUsageDescription:
    'Shirube adds the photos and videos that you choose to your trip record.',
};

const JAPANESE_PURPOSES: typeof ENGLISH_PURPOSES = {
  NSLocationWhenInUseUsageDescription:
    '地図に現在地を表示し、画面オフの間も軌跡を記録して、ルートを外れたときにお知らせするために使用します。',
  NSCameraUsageDescription: '撮影した写真や動画を山行記録に追加するために使用します。',
  NSMicrophoneUsageDescription: '動画に音声を録音するために使用します。',
  NSPhotoLibraryUsageDescription: '選んだ写真や動画を山行記録に追加するために使用します。',
};

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Copy .env.example to .env and fill it in.`);
  return value;
}

/** Libraries add push notifications and background fetch, which the app does not use. */
function withoutUnusedIosCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location', 'processing'];
    return modConfig;
  });
}

/** The map crashes on Android without a key. Generating only the iOS project needs none. */
function withRequiredMapsKey(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    requireVariable('GOOGLE_MAPS_API_KEY');
    return modConfig;
  });
}

export default function createAppConfig(): ExpoConfig {
  requireVariable('EXPO_PUBLIC_API_URL');
  const applicationId = process.env.APPLICATION_ID || 'app.shirube';

  const config: ExpoConfig = {
    name: 'Shirube',
    slug: 'shirube',
    scheme: 'shirube',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { en: { ios: ENGLISH_PURPOSES }, ja: { ios: JAPANESE_PURPOSES } },
    ios: {
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: ENGLISH_PURPOSES,
    },
    android: {
      package: applicationId,
      // A restored backup would bring back a running climb without its files or its token.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // expo-task-manager persists its jobs, which requires this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // The system's camera app records the sound, and its pickers need no storage access.
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-apple-authentication',
      'expo-background-task',
      'expo-image-picker',
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-location',
        {
          // Logging starts in the foreground, so it needs no "always" permission.
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: NOTIFICATION_ICON, color: TINT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ],
  };
  return withRequiredMapsKey(withoutUnusedIosCapabilities(config));
}
