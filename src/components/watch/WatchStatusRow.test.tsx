import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderComponent } from '../../../test/renderRoutes';
import { startRuntime } from '../../../test/startRuntime';
import { WatchStatusRow } from './WatchStatusRow';

async function renderRow(wearable) {
  const runtime = await startRuntime({ services: { ...(await createFakeServices()), wearable } });
  await renderComponent(runtime, <WatchStatusRow />);
}

it.each([
  ['connected', /^Connected/],
  ['outOfReach', /^Not connected/],
  ['none', /^Not set up/],
])('describes the connection %s', async (connection, text) => {
  await renderRow({ getConnection: async () => connection });

  expect(await screen.findByText(text)).toBeTruthy();
});

it('says so when the check fails', async () => {
  await renderRow({ getConnection: () => Promise.reject(new Error('Timed out')) });

  expect(await screen.findByText(/^Could not check/)).toBeTruthy();
});

it('is absent on a phone without the Data Layer', async () => {
  await renderRow(null);

  expect(screen.queryByText('Wear OS watch')).toBeNull();
});
