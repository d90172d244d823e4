import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as AppleAuthentication from 'expo-apple-authentication';
import { getPowerStateAsync } from 'expo-battery';
import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { createDeviceServices } from './createDeviceServices';

jest.mock('./createDeviceBackgroundTask', () => ({ createDeviceBackgroundTask: jest.fn() }));
jest.mock('./createDeviceLocation', () => ({ createDeviceLocation: jest.fn() }));
jest.mock('./createDeviceNotifications', () => ({ createDeviceNotifications: jest.fn() }));
jest.mock('./deviceMediaPicker', () => ({}));
jest.mock('./map/DeviceMapView', () => ({}));
jest.mock('./openDeviceDatabase', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(async () => {}),
}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
jest.mock('expo-apple-authentication');
jest.mock('expo-battery');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'random',
}));
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 512 })) }));
jest.mock('expo-intent-launcher');
jest.mock('expo-print');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

const NOON = Date.parse('2027-10-09T12:00:00+09:00');

const createCodedError = (code) => Object.assign(new Error(code), { code });

function createServices(operatingSystem = 'ios') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createDeviceServices();
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.shirube.test/';
});

it('has no default API address', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(createServices).toThrow('EXPO_PUBLIC_API_URL');
});

it('has no store', () => {
  expect(createServices().billing).toBeNull();
});

it('stores the token so that a locked phone can read it', async () => {
  await createServices().tokenStore.write('token');

  expect(SecureStore.setItemAsync.mock.lastCall[2].keychainAccessible).toBe('afterFirstUnlock');
});

it('checks reachability against our own server', () => {
  createServices();

  const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.shirube.test/health');
});

it('counts an unknown connection as online, and reports only changes', () => {
  const listener = jest.fn();
  createServices().connectivity.watch(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: null, isInternetReachable: null });
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reads the connection again on returning to the foreground', () => {
  createServices();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports an unknown battery level as null', async () => {
  getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, lowPowerMode: true });

  const status = await createServices().battery.getStatus();

  expect(status).toMatchObject({ levelPercent: null, isPowerSavingOn: true });
});

it('sends Apple the digest of the nonce that it returns', async () => {
  AppleAuthentication.signInAsync.mockResolvedValue({ identityToken: 'a', authorizationCode: 'b' });

  const { nonce } = await createServices().appleSignIn.requestCredential();

  expect(AppleAuthentication.signInAsync.mock.lastCall[0].nonce).toBe(`sha256(${nonce})`);
});

it('returns no credential when Sign in with Apple is cancelled', async () => {
  AppleAuthentication.signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

  expect(await createServices().appleSignIn.requestCredential()).toBeNull();
});

it('treats a closed print dialog, and no other error, as success', async () => {
  const { printer } = createServices();
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printHtml('')).resolves.toBeUndefined();
  await expect(printer.printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('offers every file type, and measures a document that has no size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.gpx', uri: 'file:///a.gpx' }] });

  const document = await createServices().documentPicker.pickDocument();

  expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
  expect(document).toMatchObject({ name: 'a.gpx', sizeBytes: 512 });
});

it("opens the app's settings when Android lacks the requested screen", async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  startActivityAsync.mockRejectedValue(new Error('No activity found'));

  await createServices('android').systemSettings.open('powerSaving');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('picks a date and then a time in Japan on Android, never before the minimum', () => {
  const { DateTimePicker } = createServices('android');
  const onConfirm = jest.fn();
  render(<DateTimePicker initialValue={NOON} minimum={NOON} onConfirm={onConfirm} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(NOON));
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(NOON - 3_600_000));

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'date', timeZoneName: 'Asia/Tokyo' }],
    [{ mode: 'time', timeZoneName: 'Asia/Tokyo' }],
  ]);
  expect(onConfirm).toHaveBeenCalledWith(NOON);
});

it('confirms the whole minute chosen on the iOS wheels', () => {
  const { DateTimePicker } = createServices('ios');
  const onConfirm = jest.fn();
  render(<DateTimePicker title="Descent" initialValue={NOON} onConfirm={onConfirm} />);

  const wheels = screen.UNSAFE_getByProps({ timeZoneName: 'Asia/Tokyo' });
  fireEvent(wheels, 'valueChange', {}, new Date(NOON + 90_000));
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.done') }));

  expect(onConfirm).toHaveBeenCalledWith(NOON + 60_000);
});
