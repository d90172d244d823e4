import { findClimb } from '../../db/climbRepository';
import { findRecord } from '../../db/recordRepository';
import { hasUpload } from '../../db/uploadRepository';
import type { SqlExecutor } from '../../services/sqlConnection';
import { buildDraft } from './buildDraft';
import { buildRecordUpload } from './recordConversions';
import type { RecordDependencies } from './recordDependencies';
import { fetchTrack } from './recordRequests';

/** Earlier than every other version, so the recording phone's fuller draft replaces this one. */
const REMOTE_DRAFT_UPDATED_AT = 0;

async function isKnownLocally(executor: SqlExecutor, id: string): Promise<boolean> {
  return (
    (await findClimb(executor, id)) !== null ||
    (await findRecord(executor, id)) !== null ||
    hasUpload(executor, { kind: 'recordDeletion', subjectId: id })
  );
}

/**
 * Uploads a draft, built from the backed-up track, for each finished climb whose recording phone
 * has sent no record. Returns their ids.
 */
export async function draftRemoteClimbs({
  database,
  session,
  places,
}: RecordDependencies): Promise<string[]> {
  const { api, userId } = await session.requireAuthorization();
  const { climbs } = await api.request('get', '/climbs/unrecorded', {});
  const draftIds: string[] = [];
  for (const { id, startedAt, endedAt } of climbs) {
    if (await isKnownLocally(database, id)) continue;
    const track = await fetchTrack(api, id);
    const draft = buildDraft({
      id,
      userId,
      startedAt: Date.parse(startedAt),
      endedAt: Date.parse(endedAt),
      updatedAt: REMOTE_DRAFT_UPDATED_AT,
      track,
      nearbyPlaces: await places.findNearPath(track),
    });
    await api.request('put', '/records/{id}', { path: { id }, body: buildRecordUpload(draft) });
    draftIds.push(id);
  }
  return draftIds;
}
