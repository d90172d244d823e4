import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import SharingScreen from '../../app/settings/sharing';
import { SharingAction } from '../../src/components/sharing/SharingAction';
import { SharingChip } from '../../src/components/sharing/SharingChip';
import { buildUser } from '../builders/buildUser';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { pressControl } from '../screenActions';
import { deliverFix, startClimb, walkRoute } from '../startClimb';
import { startSharingRuntime } from '../startSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const user = buildUser();

const ROUTES = {
  climb: () => (
    <>
      <SharingChip />
      <SharingAction />
    </>
  ),
  'settings/sharing': SharingScreen,
};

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
  await pressControl(/Reset link/);
  await pressControl('Reset link');

  await pressControl('Copy link');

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

  await pressControl('Stop sharing');

  expect(runtime.session.store.getState().user.shareEnabled).toBe(false);
});
