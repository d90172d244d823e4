import { afterAll, inject } from 'vitest';

import { createTemporaryDatabase } from '../dev/databaseAdministration';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer';

/** Starts a server on a database of its own, for a whole test file. Call it at the top level. */
export async function setUpTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const server = await startTestServer(database.url, {
    ...options,
    environment: { WEB_ASSETS_DIRECTORY: inject('webAssetsDirectory'), ...options.environment },
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
