import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './openDeviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('does not share its native connection with an earlier, failed open', async () => {
  openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn() });

  await openDeviceDatabase();

  expect(openDatabaseAsync.mock.lastCall[1]).toEqual({ useNewConnection: true });
});
