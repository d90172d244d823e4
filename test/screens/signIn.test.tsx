import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';

import SignInScreen from '../../app/(auth)/sign-in';
import SettingsScreen from '../../app/(tabs)/settings';
import { SharingAction } from '../../src/components/sharing/SharingAction';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { renderRoutes } from '../renderRoutes';
import { enterText, pressControl } from '../screenActions';
import { startClimb } from '../startClimb';
import { startRuntime } from '../startRuntime';

const user = buildUser();

const ROUTES = {
  index: () => <Text>Map</Text>,
  climb: () => <SharingAction />,
  '(auth)/sign-in': SignInScreen,
  'settings/index': SettingsScreen,
};

async function openSignIn() {
  const runtime = await startRuntime();
  const router = await renderRoutes(runtime, ROUTES, '/settings');
  await pressControl('Sign in');
  return { runtime, router };
}

async function requestCode(runtime, email = user.email) {
  runtime.services.api.respond('post /auth/email/request');
  await enterText('E-mail address', email);
  await pressControl('Send me a code');
}

async function submitCode(runtime, response = { user, sessionToken: 'token' }) {
  runtime.services.api.respond('post /auth/email/verify', response);
  await enterText('6-digit code', '123456');
}

it('hides its picture to keep the form above the keyboard', async () => {
  await renderRoutes(await startRuntime(), ROUTES, '/sign-in');
  expect(screen.getByText('Shirube')).toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(screen.queryByText('Shirube')).toBeNull();
});

it('opens the Map tab after the right code', async () => {
  const { runtime, router } = await openSignIn();
  await requestCode(runtime);

  await submitCode(runtime);

  expect(router.getPathname()).toBe('/');
  expect(runtime.session.store.getState().status).toBe('signedIn');
});

it('normalises an address typed on a Japanese keyboard', async () => {
  const { runtime } = await openSignIn();

  await requestCode(runtime, ' Ｃlimber＠example.com ');

  expect(runtime.services.api.getRequests('post /auth/email/request')[0].body.email).toBe(
    'climber@example.com',
  );
});

it('rejects a malformed address', async () => {
  const { runtime } = await openSignIn();

  await requestCode(runtime, 'climber');

  expect(screen.getByText(/Enter an address such as/)).toBeOnTheScreen();
});

it.each([
  ['code_invalid', /isn't right/],
  ['code_expired', /has expired/],
  ['code_attempts_exceeded', /Too many wrong tries/],
])('explains %s and clears the code', async (code, expectedText) => {
  const { runtime } = await openSignIn();
  await requestCode(runtime);

  await submitCode(runtime, createApiError(400, code));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code when the server is unreachable', async () => {
  const { runtime } = await openSignIn();
  await requestCode(runtime);
  runtime.services.connectivity.setOnline(false);

  await submitCode(runtime);

  expect(screen.getByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('sends a new code after the delay', async () => {
  const { runtime } = await openSignIn();
  await requestCode(runtime);
  runtime.services.clock.advance(45_000);

  await pressControl('Send a new code');

  expect(runtime.services.api.getRequests('post /auth/email/request')).toHaveLength(2);
});

it('asks a new account for its display name', async () => {
  const { runtime } = await openSignIn();
  await requestCode(runtime);
  await submitCode(runtime, { user: { ...user, displayName: '' }, sessionToken: 'token' });

  await enterText('Display name', ' やま ');
  await pressControl('Continue');

  expect(runtime.services.api.getRequests('patch /account')[0].body).toEqual({
    displayName: 'やま',
  });
});

it("signs in with Apple's credential", async () => {
  const runtime = await startRuntime();
  runtime.services.appleSignIn.isAvailable.mockResolvedValue(true);
  runtime.services.appleSignIn.requestCredential.mockResolvedValue({ identityToken: 'jwt' });
  runtime.services.api.respond('post /auth/apple', { user, sessionToken: 'token' });
  await renderRoutes(runtime, ROUTES, '/sign-in');

  await pressControl('Sign in with Apple');

  expect(runtime.session.store.getState().user).toEqual(user);
});

it('returns to the action that asked for it', async () => {
  const runtime = await startRuntime();
  await startClimb(runtime);
  await renderRoutes(runtime, ROUTES, '/climb');
  await pressControl('Share');
  await requestCode(runtime);

  await submitCode(runtime);

  expect(await screen.findByText('Share your position?')).toBeOnTheScreen();
});
