import { buildRemoteRecord, RECORD_ID, REMOTE_TRACK } from '../../../test/builders/buildRecord';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { startRecordRuntime } from '../../../test/recordClimb';
import { startClimb } from '../../../test/startClimb';
import { createNetworkError } from '../../api/apiError';

describe('restoring', () => {
  async function restoreRecord() {
    const runtime = await startRecordRuntime();
    const { api } = runtime.services;
    api.respond('get /records/mine', ({ query }) =>
      query
        ? { items: [buildRemoteRecord()], nextCursor: null }
        : { items: [], nextCursor: 'next' },
    );
    api.respond('get /records/mine/{id}', buildRemoteRecord());
    api.respond('get /climbs/{id}/track-points', { points: REMOTE_TRACK });
    await runtime.records.syncRecords();
    return { runtime, records: runtime.records, api };
  }

  it("lists the account's records from every page", async () => {
    const { records } = await restoreRecord();

    expect(await records.listOwnRecords()).toMatchObject([
      { status: 'public', coverUri: 'https://shirube.test/media/photo/thumbnail?signature=1' },
    ]);
  });

  it('keeps the track, media and notes of an opened record for use offline', async () => {
    const { runtime, records } = await restoreRecord();
    await records.getRecordView(RECORD_ID);
    runtime.services.connectivity.setOnline(false);

    expect(await records.getRecordView(RECORD_ID)).toMatchObject({
      path: [{ elevationM: 1500 }, { elevationM: 1800 }],
      media: [{ caption: 'First light', uri: 'https://shirube.test/media/photo?signature=1' }],
      notes: [{ text: 'Water at the hut' }],
    });
  });

  it.each([
    ['does not download a stored track again', REMOTE_TRACK.length, 1],
    ['downloads a track again when the server has more of it', REMOTE_TRACK.length + 1, 2],
  ])('%s', async (_, trackPointCount, expectedRequestCount) => {
    const { records, api } = await restoreRecord();
    await records.getRecordView(RECORD_ID);
    api.respond('get /records/mine', { items: [], nextCursor: null });
    api.respond('get /records/mine/{id}', buildRemoteRecord({ trackPointCount }));

    await records.syncRecords();

    expect(api.getRequests('get /climbs/{id}/track-points')).toHaveLength(expectedRequestCount);
  });

  it('keeps an edit that was made and sent while the list was being fetched', async () => {
    const { runtime, records, api } = await restoreRecord();
    api.respond('get /records/mine', async () => {
      await records.makePrivate(RECORD_ID);
      await runtime.uploads.flushAll();
      return { items: [buildRemoteRecord()], nextCursor: null };
    });

    await records.syncRecords();

    expect(await records.listOwnRecords()).toMatchObject([{ status: 'private' }]);
  });

  it('does not bring back a record whose deletion is waiting', async () => {
    const { records, api } = await restoreRecord();
    api.respond('delete /records/{id}', createNetworkError('Signal lost'));
    await records.deleteRecord(RECORD_ID);

    await records.syncRecords();

    expect(await records.listOwnRecords()).toEqual([]);
  });

  it.each([
    ['removes a record that another phone deleted', createApiError(410, 'record_deleted'), 0],
    ['keeps a record that the server has lost', createApiError(404, 'not_found'), 1],
  ])('%s', async (_, error, expectedRecordCount) => {
    const { records, api } = await restoreRecord();
    api.respond('get /records/mine', { items: [], nextCursor: null });
    api.respond('get /records/mine/{id}', error);

    await records.syncRecords();

    expect(await records.listOwnRecords()).toHaveLength(expectedRecordCount);
  });
});

describe('a climb whose recording phone sent no record', () => {
  const backup = buildRemoteRecord();
  const summit = {
    ...REMOTE_TRACK[1],
    id: 'summit',
    name: '山頂',
    englishName: 'Summit',
    kind: 'summit',
    elevationM: 1810,
  };

  function scriptUnrecordedClimb({ services: { api } }, id) {
    const climb = { id, startedAt: backup.startedAt, endedAt: '2027-09-12T09:00:00.000Z' };
    api.respond('get /climbs/unrecorded', { climbs: [climb] });
    api.respond('get /climbs/{id}/track-points', { points: REMOTE_TRACK });
    api.respond('get /places', { places: [summit], isTruncated: false });
    api.respond('put /records/{id}', ({ body }) =>
      api.respond('get /records/mine/{id}', { ...backup, ...body }),
    );
  }

  it('gets a draft with its backed-up track, photos and notes', async () => {
    const runtime = await startRecordRuntime();
    scriptUnrecordedClimb(runtime, RECORD_ID);

    await runtime.records.syncRecords();

    expect(await runtime.records.getRecordView(RECORD_ID)).toMatchObject({
      title: 'Summit',
      status: 'draft',
      endedAt: Date.parse(REMOTE_TRACK[1].t),
      highestM: 1810,
      path: [{ lat: 36.25 }, { lat: 36.26 }],
      media: [{ id: 'photo' }],
      notes: [{ text: 'Water at the hut' }],
    });
  });

  it("gets a draft that is older than the recording phone's own", async () => {
    const runtime = await startRecordRuntime();
    scriptUnrecordedClimb(runtime, RECORD_ID);

    await runtime.records.syncRecords();

    const [{ body }] = runtime.services.api.getRequests('put /records/{id}');
    expect(Date.parse(body.updatedAt)).toBeLessThan(Date.parse(backup.startedAt));
  });

  it('gets no draft from the backup on the recording phone itself', async () => {
    const runtime = await startRecordRuntime();
    scriptUnrecordedClimb(runtime, (await startClimb(runtime)).id);

    await runtime.records.syncRecords();

    expect(runtime.services.api.getRequests('put /records/{id}')).toEqual([]);
  });
});
