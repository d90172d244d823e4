import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { createDeviceNotifications } from './createDeviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { id: 'offRoute', title: 'Off route', body: '', priority: 'alert', href: '/climb' };

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

function createNotifications(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createDeviceNotifications();
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => i18n.changeLanguage('en'));

it('shows an alert on the high-importance Android channel', async () => {
  await createNotifications('android').show(ALERT);

  expect(getLastRequest().trigger).toEqual({ channelId: 'alert' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'alert',
    expect.objectContaining({ importance: Notifications.AndroidImportance.MAX }),
  );
});

it('makes an ongoing notification sticky', async () => {
  await createNotifications('android').show({ ...ALERT, isOngoing: true });

  expect(getLastRequest().content.sticky).toBe(true);
});

it.each([
  ['alert', { sound: true, interruptionLevel: 'timeSensitive' }],
  ['quiet', { sound: false, interruptionLevel: 'passive' }],
])('gives an iOS notification of priority %s the content %j', async (priority, content) => {
  await createNotifications('ios').show({ ...ALERT, priority });

  expect(getLastRequest()).toMatchObject({ identifier: 'offRoute', content, trigger: null });
});

it('presents an alert while the app is in the foreground', async () => {
  await createNotifications('ios').show(ALERT);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification({ request: getLastRequest() });

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('schedules a future notification on its channel', async () => {
  const at = Date.now() + 3_600_000;

  await createNotifications('android').schedule(ALERT, at);

  expect(getLastRequest().trigger).toEqual({ type: 'date', date: at, channelId: 'alert' });
});

it('shows a notification that is already due in place of the scheduled one', async () => {
  await createNotifications('ios').schedule(ALERT, Date.now());

  expect(getLastRequest().trigger).toBeNull();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('offRoute');
});

it.each([
  [true, 'undetermined'],
  [false, 'blocked'],
])('reports an Android denial with canAskAgain %s as %s', async (canAskAgain, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await createNotifications('android').getPermission()).toBe(expectedStatus);
});

it('creates the channels before asking for permission', async () => {
  await createNotifications('android').requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('renames the channels after a change of language', async () => {
  const notifications = createNotifications('android');
  await notifications.show(ALERT);

  await i18n.changeLanguage('ja');
  await notifications.show(ALERT);

  expect(Notifications.setNotificationChannelAsync.mock.lastCall[1].name).toBe('登山の状況');
});

it('cancels both the scheduled and the shown notification', async () => {
  await createNotifications('ios').cancel('overdue');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('overdue');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('overdue');
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { href: '/climb' } } } },
  });
  const listener = jest.fn();

  createNotifications('ios').watchTaps(listener);

  expect(listener).toHaveBeenCalledWith('/climb');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
