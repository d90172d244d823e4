import { screen } from '@testing-library/react-native';

import SettingsScreen from '../../app/(tabs)/settings';
import UploadsScreen from '../../app/settings/uploads';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { renderRoutes } from '../renderRoutes';
import { pressControl } from '../screenActions';
import { startRuntime } from '../startRuntime';

const user = buildUser();

const ROUTES = { 'settings/index': SettingsScreen, 'settings/uploads': UploadsScreen };

it('switches the language', async () => {
  await renderRoutes(await startRuntime(), ROUTES, '/settings');
  await pressControl(/Language/);

  await pressControl('日本語');

  expect(await screen.findByText('保存した地図')).toBeOnTheScreen();
});

it('retries a failed upload', async () => {
  const runtime = await startRuntime({ user });
  runtime.services.api.respond('patch /account', createApiError(400, 'validation_failed'));
  await runtime.account.saveDisplayName(user.id, 'Name');
  await runtime.uploads.flushAll();
  runtime.services.api.respond('patch /account', user);
  await renderRoutes(runtime, ROUTES, '/settings/uploads');

  await pressControl('Retry');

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

  await pressControl('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('says so when "Send now" cannot reach the server', async () => {
  const runtime = await startRuntime({ user });
  await runtime.account.saveDisplayName(user.id, 'Name');
  await renderRoutes(runtime, ROUTES, '/settings/uploads');

  await pressControl('Send now');

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
});

it('names what is still unsent before a sign-out', async () => {
  const runtime = await startRuntime({ user });
  await runtime.account.saveDisplayName(user.id, 'Name');
  await renderRoutes(runtime, ROUTES, '/settings');

  await pressControl('Sign out');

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

  await pressControl('Sign out');

  expect(await screen.findByText(/your family may be alerted/)).toBeOnTheScreen();
});

it('says that filings are cancelled before it deletes the account', async () => {
  const runtime = await startRuntime({ user });
  runtime.services.api.respond('delete /account');
  await renderRoutes(runtime, ROUTES, '/settings');
  await pressControl('Delete account');
  expect(screen.getByText(/still filed will be cancelled/)).toBeOnTheScreen();

  await pressControl('Delete everything');

  expect(await screen.findByText("You're not signed in")).toBeOnTheScreen();
});
