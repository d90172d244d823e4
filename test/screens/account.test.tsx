import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, Text } from 'react-native';

import SignInScreen from '../../app/(auth)/sign-in';
import SettingsScreen from '../../app/(tabs)/settings';
import SharingScreen from '../../app/settings/sharing';
import UploadsScreen from '../../app/settings/uploads';
import { SharingAction } from '../../src/components/sharing/SharingAction';
import { SharingChip } from '../../src/components/sharing/SharingChip';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { deliverFix, startClimb, walkRoute } from '../startClimb';
import { startRuntime } from '../startRuntime';
import { startSharingRuntime } from '../startSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const user = buildUser();

const ROUTES = {
  index: () => <Text>Map</Text>,
  climb: () => (
    <>
      <SharingChip />
      <SharingAction />
    </>
  ),
  '(auth)/sign-in': SignInScreen,
  'settings/index': SettingsScreen,
  'settings/sharing': SharingScreen,
  'settings/uploads': UploadsScreen,
};

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await flushUpdates();
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

async function requestCode(runtime, email = user.email) {
  runtime.services.api.respond('post /auth/email/request');
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
}

async function submitCode(runtime, response = { user, sessionToken: 'token' }) {
  runtime.services.api.respond('post /auth/email/verify', response);
  await enterText('6-digit code', '123456');
}

describe('sign-in', () => {
  it('hides its picture to keep the form above the keyboard', async () => {
    await renderRoutes(await startRuntime(), ROUTES, '/sign-in');
    expect(screen.getByText('Shirube')).toBeOnTheScreen();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

    expect(screen.queryByText('Shirube')).toBeNull();
  });

  async function openSignIn() {
    const runtime = await startRuntime();
    const router = await renderRoutes(runtime, ROUTES, '/settings');
    await pressButton('Sign in');
    return { runtime, router };
  }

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

    await pressButton('Send a new code');

    expect(runtime.services.api.getRequests('post /auth/email/request')).toHaveLength(2);
  });

  it('asks a new account for its display name', async () => {
    const { runtime } = await openSignIn();
    await requestCode(runtime);
    await submitCode(runtime, { user: { ...user, displayName: '' }, sessionToken: 'token' });

    await enterText('Display name', ' やま ');
    await pressButton('Continue');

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

    await pressButton('Sign in with Apple');

    expect(runtime.session.store.getState().user).toEqual(user);
  });

  it('returns to the action that asked for it', async () => {
    const runtime = await startRuntime();
    await startClimb(runtime);
    await renderRoutes(runtime, ROUTES, '/climb');
    await pressButton('Share');
    await requestCode(runtime);

    await submitCode(runtime);

    expect(await screen.findByText('Share your position?')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('stays off until the user has read who can watch', async () => {
    const runtime = await startSharingRuntime();
    await renderRoutes(runtime, ROUTES, '/settings/sharing');

    fireEvent.press(screen.getByRole('switch'));

    expect(await screen.findByText(/Everyone who has ever had your link/)).toBeOnTheScreen();
    expect(runtime.session.store.getState().user.shareEnabled).toBe(false);
  });

  it('sends the chosen interval', async () => {
    const runtime = await startSharingRuntime();
    await renderRoutes(runtime, ROUTES, '/settings/sharing');

    fireEvent.press(screen.getByRole('radio', { name: '15 min' }));
    await flushUpdates();

    expect(runtime.services.api.getRequests('put /account/sharing')).toMatchObject([
      { body: { shareIntervalMin: 15 } },
    ]);
  });

  it('copies the new link after a reset', async () => {
    const runtime = await startSharingRuntime();
    const shareUrl = 'https://shirube.test/share/new';
    runtime.services.api.respond('post /account/sharing/reset-link', { ...user, shareUrl });
    await renderRoutes(runtime, ROUTES, '/settings/sharing');
    await pressButton(/Reset link/);
    await pressButton('Reset link');

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenLastCalledWith(shareUrl);
  });

  it('shows when a position last went out and how many are waiting', async () => {
    const runtime = await startSharingRuntime({ shareEnabled: true });
    await startClimb(runtime);
    await deliverFix(runtime);
    runtime.services.connectivity.setOnline(false);
    await walkRoute(runtime, { toM: 200, durationMin: 11 });

    await renderRoutes(runtime, ROUTES, '/climb');

    expect(await screen.findByText('Sent 05:30 · 2 waiting')).toBeOnTheScreen();
  });

  it('is stopped from the Climb tab', async () => {
    const runtime = await startSharingRuntime({ shareEnabled: true });
    await startClimb(runtime);
    await renderRoutes(runtime, ROUTES, '/climb');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sharing' }).at(-1));

    await pressButton('Stop sharing');

    expect(runtime.session.store.getState().user.shareEnabled).toBe(false);
  });
});

describe('settings', () => {
  it('switches the language', async () => {
    await renderRoutes(await startRuntime(), ROUTES, '/settings');
    await pressButton(/Language/);

    await pressButton('日本語');

    expect(await screen.findByText('保存した地図')).toBeOnTheScreen();
  });

  it('retries a failed upload', async () => {
    const runtime = await startRuntime({ user });
    runtime.services.api.respond('patch /account', createApiError(400, 'validation_failed'));
    await runtime.account.saveDisplayName(user.id, 'Name');
    await runtime.uploads.flushAll();
    runtime.services.api.respond('patch /account', user);
    await renderRoutes(runtime, ROUTES, '/settings/uploads');

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('retries the uploads that failed for one reason together', async () => {
    const runtime = await startRuntime({ user });
    runtime.services.api.respond('delete /notes/{id}', createApiError(400, 'validation_failed'));
    for (const subjectId of ['a', 'b', 'c']) {
      await runtime.database.runTransaction((transaction) =>
        runtime.uploads.enqueue(transaction, { kind: 'noteDeletion', subjectId, userId: user.id }),
      );
    }
    await runtime.uploads.flushAll();
    runtime.services.api.respond('delete /notes/{id}');
    await renderRoutes(runtime, ROUTES, '/settings/uploads');
    expect(screen.getByText('Note deletion · 3')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('says so when "Send now" cannot reach the server', async () => {
    const runtime = await startRuntime({ user });
    await runtime.account.saveDisplayName(user.id, 'Name');
    await renderRoutes(runtime, ROUTES, '/settings/uploads');

    await pressButton('Send now');

    expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  });

  it('names what is still unsent before a sign-out', async () => {
    const runtime = await startRuntime({ user });
    await runtime.account.saveDisplayName(user.id, 'Name');
    await renderRoutes(runtime, ROUTES, '/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/These are still unsent/)).toBeOnTheScreen();
    expect(screen.getByText('Display name')).toBeOnTheScreen();
  });

  it('warns before a sign-out that an unsent descent report can alert family', async () => {
    const runtime = await startRuntime({ user });
    runtime.uploads.registerHandler('descentReport', {
      send: () => Promise.reject(createApiError(503, 'notice_unavailable')),
    });
    const report = { kind: 'descentReport', subjectId: 'plan', userId: user.id };
    await runtime.database.runTransaction((transaction) =>
      runtime.uploads.enqueue(transaction, report),
    );
    await renderRoutes(runtime, ROUTES, '/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/your family may be alerted/)).toBeOnTheScreen();
  });

  it('says that filings are cancelled before it deletes the account', async () => {
    const runtime = await startRuntime({ user });
    runtime.services.api.respond('delete /account');
    await renderRoutes(runtime, ROUTES, '/settings');
    await pressButton('Delete account');
    expect(screen.getByText(/still filed will be cancelled/)).toBeOnTheScreen();

    await pressButton('Delete everything');

    expect(await screen.findByText("You're not signed in")).toBeOnTheScreen();
  });
});
