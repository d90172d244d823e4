import { spawnSync } from 'node:child_process';

const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.shirube.test',
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
};

/** Runs the config plugins as a prebuild does, without writing the native projects. */
function runExpoConfig(environment) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
}

const config = JSON.parse(runExpoConfig(ENVIRONMENT).stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function getAndroidMetaData(name) {
  return manifest.application[0]['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;
}

it('requests a location foreground service, and no unneeded permission, on Android', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('gives Android the Maps key and the notification icon', () => {
  expect(getAndroidMetaData('com.google.android.geo.API_KEY')['android:value']).toBe(
    'test-maps-key',
  );
  expect(getAndroidMetaData('expo.modules.notifications.default_notification_icon')).toBeDefined();
});

it('runs in the background only for location and the upload task on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location', 'processing']);
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

it('is entitled to time-sensitive alerts and Sign in with Apple, and not to push', () => {
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

it('explains each iOS permission in English and Japanese', () => {
  // The development client's build step removes its local network key from a release.
  const purposeKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(purposeKeys).toContain('NSLocationWhenInUseUsageDescription');
  expect(Object.keys(config.locales.en.ios).sort()).toEqual(purposeKeys.sort());
  expect(Object.keys(config.locales.ja.ios).sort()).toEqual(purposeKeys.sort());
});

it.each(Object.keys(ENVIRONMENT))('refuses to configure a build without %s', (name) => {
  const { status, stderr } = runExpoConfig({ ...ENVIRONMENT, [name]: '' });

  expect(status).not.toBe(0);
  expect(stderr).toContain(`${name} is not set`);
});
