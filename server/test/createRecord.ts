import { randomUUID } from 'node:crypto';

import { buildClimbUpload } from './builders/buildClimbUpload';
import {
  buildRecordUpload,
  buildTrackPoints,
  getClimbTime,
  type RecordUploadBody,
} from './builders/buildRecordUpload';
import type { SignedInUser } from './createSignedInUser';

/** Uploads a finished climb that was never shared, and returns its id. */
export async function createFinishedClimb(user: SignedInUser): Promise<string> {
  const id = randomUUID();
  const times = { startedAt: getClimbTime(0), endedAt: getClimbTime(100) };
  const climb = buildClimbUpload({ ...times, state: 'finished', isShared: false });
  await user.http.put(`/climbs/${id}`).send(climb).expect(200);
  return id;
}

export async function createNote(user: SignedInUser, climbId: string, overrides = {}) {
  const id = randomUUID();
  const note = { climbId, text: 'Water here', lat: 36.26, lon: 137.65, at: getClimbTime(50) };
  await user.http
    .put(`/notes/${id}`)
    .send({ ...note, ...overrides })
    .expect(204);
  return id;
}

export async function putRecord(
  user: SignedInUser,
  id: string,
  overrides: Partial<RecordUploadBody> = {},
) {
  await user.http.put(`/records/${id}`).send(buildRecordUpload(overrides)).expect(204);
}

/** Uploads a climb with a track, a note and a public record, and returns its id. */
export async function createRecord(
  user: SignedInUser,
  overrides: Partial<RecordUploadBody> = {},
  points = buildTrackPoints(),
): Promise<string> {
  const id = await createFinishedClimb(user);
  await user.http.post(`/climbs/${id}/track-points`).send({ points }).expect(204);
  await createNote(user, id);
  await putRecord(user, id, overrides);
  return id;
}
