import { buildFix } from './builders/buildFix';
import { buildPickedMedia } from './builders/buildRecord';
import { buildUser } from './builders/buildUser';
import { createApiError } from './fakes/createFakeApi';
import { deliverFixes, startClimb, walkRoute } from './startClimb';
import { startRuntime } from './startRuntime';

const ACKNOWLEDGED_OPERATIONS = [
  'put /plans/{id}',
  'post /climbs/{id}/track-points',
  'put /records/{id}',
  'delete /records/{id}',
  'put /notes/{id}',
  'delete /notes/{id}',
  'put /media/{id}/thumbnail',
  'delete /media/{id}',
];

/** Returns the fields of a `post /media` request, with the fake FileStore's chunk description. */
export function readChunkRequest({ body }) {
  return { ...Object.fromEntries(body.entries()), chunk: JSON.parse(body.get('chunk')) };
}

export function acknowledgeChunk(request) {
  const { chunk, sizeBytes } = readChunkRequest(request);
  const receivedBytes = chunk.offsetBytes + chunk.lengthBytes;
  return { receivedBytes, isComplete: receivedBytes === Number(sizeBytes) };
}

/** Starts a runtime, signed in unless `user` is null, whose server accepts every upload. */
export async function startRecordRuntime({ user = buildUser(), isOnline = true } = {}) {
  const runtime = await startRuntime({ user });
  const { api, connectivity } = runtime.services;
  ACKNOWLEDGED_OPERATIONS.forEach((operation) => api.respond(operation));
  api.respond('put /climbs/{id}', ({ body }) => body);
  api.respond('post /media', acknowledgeChunk);
  api.respond('get /records/mine', { items: [], nextCursor: null });
  api.respond('get /climbs/unrecorded', { climbs: [] });
  api.respond('get /records/mine/{id}', createApiError(404, 'not_found'));
  connectivity.setOnline(isOnline);
  return runtime;
}

/** Walks the out-and-back route, with a photo at the hut and a photo and a note on the summit. */
export async function walkWithAttachments(runtime) {
  const { id } = await startClimb(runtime);
  await walkRoute(runtime, { toM: 1000, intervalMs: 30_000 });
  await runtime.records.addMedia(id, [buildPickedMedia()]);
  await walkRoute(runtime, { fromM: 1000, toM: 2000, intervalMs: 30_000 });
  await runtime.records.addMedia(id, [buildPickedMedia()]);
  await runtime.records.addNote(id, 'Windy on top');
  await walkRoute(runtime, { fromM: 2000, intervalMs: 30_000 });
  return id;
}

/** Returns the id of the draft of `walkWithAttachments`. */
export async function recordClimb(runtime) {
  const id = await walkWithAttachments(runtime);
  await runtime.climb.finish();
  return id;
}

/** Drives south from the trailhead at 54 km/h for 10 minutes. */
export function driveAway(runtime) {
  const startAt = runtime.services.clock.now();
  const fixes = Array.from({ length: 60 }, (_, index) =>
    buildFix({ northM: -150 * (index + 1), at: startAt + 10_000 * (index + 1) }),
  );
  return deliverFixes(runtime, fixes);
}

/** Publishes a record as it stands, with `changes` to the editor's fields. */
export async function publishRecord(runtime, recordId, changes = {}) {
  const { record } = await runtime.records.getOwnRecord(recordId);
  const { title, body, coverMediaId, captions, startedAt, endedAt } = record;
  const edit = {
    title,
    body,
    coverMediaId,
    captions,
    visibility: 'public',
    range: { startedAt, endedAt },
  };
  await runtime.records.saveRecord(recordId, { ...edit, ...changes }, 'published');
}
