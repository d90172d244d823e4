import { randomUUID } from 'node:crypto';

import type { User } from '../src/modules/account/user.entity';
import { buildClimbUpload, type ClimbUploadBody } from './builders/buildClimbUpload';
import { createSignedInUser } from './createSignedInUser';
import type { TestServer } from './startTestServer';

/** Creates a user who has sharing on, with the requests that their phone and a watcher make. */
export async function createClimber(server: TestServer, fields: Partial<User> = {}) {
  const user = await createSignedInUser(server, { shareEnabled: true, ...fields });
  const climbId = randomUUID();
  const getNow = () => server.clock.now().toISOString();
  let revision = 0;

  const requestShare = () => server.http.get(user.sharePath).accept('json');

  return {
    ...user,
    climbId,
    requestShare,
    /** Each call is a new revision. */
    uploadClimb: (overrides: Partial<ClimbUploadBody> = {}, id: string = climbId) =>
      user.http
        .put(`/climbs/${id}`)
        .send(buildClimbUpload({ revision: ++revision, ...overrides }))
        .expect(200),
    sendPosition: (overrides: object = {}) =>
      user.http.put('/live').send({ climbId, lat: 36.26, lon: 137.65, at: getNow(), ...overrides }),
    setSharing: (shareEnabled: boolean, changedAt = getNow()) =>
      user.http
        .put('/account/sharing')
        .send({ shareEnabled, shareIntervalMin: 5, changedAt })
        .expect(200),
    /** Null while nothing is shared. */
    async getWatchedClimb() {
      const response = await requestShare();
      if (response.status >= 500) throw new Error(`GET /share answered ${response.status}`);
      return response.status === 404 ? null : response.body.climb;
    },
  };
}

/** Like createClimber, with a shared climb that started at 05:00. */
export async function startSharedClimb(server: TestServer, fields: Partial<User> = {}) {
  const climber = await createClimber(server, fields);
  await climber.uploadClimb();
  return climber;
}
