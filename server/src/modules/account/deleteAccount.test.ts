import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildPlanUpload } from '../../../test/builders/buildPlanUpload';
import { createClimber, startSharedClimb } from '../../../test/createClimber';
import { createRecord } from '../../../test/createRecord';
import { filePlan } from '../../../test/filePlan';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { uploadMedia } from '../../../test/uploadMedia';
import { createProviderUnavailableError } from '../../providers/requireProvider';

const server = await setUpTestServer();
const TABLES_WITHOUT_USER_DATA = ['migrations', 'places', 'forecasts'];

/** Returns the rows of every table that can hold user data, and the media files. */
async function dumpStorage() {
  const tables = await server.dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [TABLES_WITHOUT_USER_DATA],
  );
  const dump = { files: await readdir(server.context.config.mediaDirectory, { recursive: true }) };
  for (const { tablename } of tables) {
    const rows = await server.dataSource.query(`SELECT row::text FROM ${tablename} row ORDER BY 1`);
    // The counters of an IP address belong to no account.
    dump[tablename] = rows.map(({ row }) => row).filter((row) => !row.includes('PerIp:'));
  }
  return dump;
}

async function createUserWithAllData() {
  const user = await startSharedClimb(server);
  const { http, email } = user;
  await user.sendPosition().expect(200);
  await server.http.post('/auth/email/request').send({ email }).expect(204);

  await filePlan(user);
  await user.setSharing(false);
  const deletedPlanPath = `/plans/${randomUUID()}`;
  await http.put(deletedPlanPath).send(buildPlanUpload()).expect(200);
  await http.delete(deletedPlanPath).expect(204);

  await uploadMedia(user, { climbId: await createRecord(user) });
  await http.delete(`/records/${await createRecord(user)}`).expect(204);

  await http.post('/purchases').send({ receipt: `fake-receipt:adRemoval:0:${user.id}` });
  await http.put('/weather-account').send({ email, password: 'member' });
  return user;
}

afterEach(() => vi.restoreAllMocks());

describe('DELETE /account', () => {
  it("leaves nothing of one user and everything of another's", async () => {
    await createUserWithAllData();
    const withOneUser = await dumpStorage();
    const deletedUser = await createUserWithAllData();
    const withTwoUsers = await dumpStorage();
    const unfilledTables = Object.keys(withOneUser).filter(
      (name) =>
        withOneUser[name].length === 0 || withTwoUsers[name].length <= withOneUser[name].length,
    );
    expect(unfilledTables).toEqual([]);

    await deletedUser.http.delete('/account').expect(204);

    expect(await dumpStorage()).toEqual(withOneUser);
  });

  it('ends the session and the share link', async () => {
    const user = await startSharedClimb(server);

    await user.http.delete('/account').expect(204);

    expect((await user.http.get('/account')).status).toBe(401);
    expect(await user.getWatchedClimb()).toBeNull();
  });

  it('cancels an open filing and revokes the Apple token', async () => {
    const user = await createClimber(server, { appleRefreshToken: 'refresh-token' });
    const plan = await filePlan(user);

    await user.http.delete('/account').expect(204);

    expect(server.fakes.notice.filings.get(plan.id).state).toBe('cancelled');
    expect(server.fakes.apple.revokedTokens).toEqual(['refresh-token']);
  });

  it('keeps the account and its filing when Apple is unavailable', async () => {
    const user = await createClimber(server, { appleRefreshToken: 'refresh-token' });
    const plan = await filePlan(user);
    vi.spyOn(server.fakes.apple, 'revokeToken').mockRejectedValue(
      createProviderUnavailableError('apple', null),
    );

    expect((await user.http.delete('/account')).body.code).toBe('apple_unavailable');

    await user.http.get('/account').expect(200);
    expect(server.fakes.notice.filings.get(plan.id).state).toBe('filed');
  });

  it('keeps the account when a filing cannot be cancelled', async () => {
    const user = await createClimber(server);
    await filePlan(user);
    server.fakes.notice.setMode(user.email, 'unavailable');

    expect((await user.http.delete('/account')).body.code).toBe('notice_unavailable');

    await user.http.get('/account').expect(200);
  });
});
