import { buildWalk } from '../../../test/builders/buildFix';
import { buildPickedMedia } from '../../../test/builders/buildRecord';
import { buildRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import {
  driveAway,
  publishRecord,
  recordClimb,
  startRecordRuntime,
  walkWithAttachments,
} from '../../../test/recordClimb';
import { deliverFixes, startClimb } from '../../../test/startClimb';
import { createNetworkError } from '../../api/apiError';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/instant';

const listOperations = (api) => api.getRequests().map(({ operation }) => operation);

describe('the draft', () => {
  it('is private, titled from the summit, and holds the photos and notes', async () => {
    const runtime = await startRecordRuntime({ user: null, isOnline: false });

    const view = await runtime.records.getRecordView(await recordClimb(runtime));

    expect(view).toMatchObject({
      title: 'Summit',
      status: 'draft',
      visibility: 'private',
      highestM: 2000,
    });
    expect(view.media).toHaveLength(2);
    expect(view.notes).toMatchObject([{ text: 'Windy on top' }]);
    expect(view.passages.map(({ englishName }) => englishName)).toEqual([
      'Trailhead',
      'Hut',
      'Summit',
      'Hut',
      'Trailhead',
    ]);
  });

  it("is titled from the date, never from the plan's private title, without a summit", async () => {
    const runtime = await startRecordRuntime();
    await startClimb(runtime, { title: 'With my sister' });

    await runtime.climb.finish();

    expect(await runtime.records.listOwnRecords()).toMatchObject([{ title: 'Climb on 9 Oct' }]);
  });

  it('is stored with the finish or not at all', async () => {
    const runtime = await startRecordRuntime();
    await startClimb(runtime);
    await runtime.database.run('DROP TABLE record_tracks');

    await expect(runtime.climb.finish()).rejects.toThrow('record_tracks');

    expect(runtime.climb.store.getState().climb.state).toBe('active');
    expect(await runtime.database.getAll('SELECT id FROM records')).toEqual([]);
  });

  it('is dated from the start, so that it never replaces an edit from another phone', async () => {
    const runtime = await startRecordRuntime();
    const startedAt = runtime.services.clock.now();

    await recordClimb(runtime);
    await runtime.uploads.flushAll();

    const [{ body }] = runtime.services.api.getRequests('put /records/{id}');
    expect(Date.parse(body.updatedAt)).toBe(startedAt);
  });

  it('corrects the GPS altitude to sea level from the points passed', async () => {
    const runtime = await startRecordRuntime();
    const { id, route, startedAt } = await startClimb(runtime);
    const fixes = buildWalk(route.path, { startAt: startedAt });
    await deliverFixes(
      runtime,
      fixes.map((fix) => ({ ...fix, altitudeM: fix.altitudeM + 40 })),
    );

    await runtime.climb.finish();

    const { path, highestM } = await runtime.records.getRecordView(id);
    expect(path[0].elevationM).toBeCloseTo(1500, -1);
    expect(highestM).toBe(2000);
  });

  it('cuts the drive home with its photo, and counts only the walk', async () => {
    const runtime = await startRecordRuntime();
    const { id, startedAt } = await startClimb(runtime, { plan: null });
    await deliverFixes(
      runtime,
      buildWalk(buildRoute().path, { startAt: startedAt, fromM: 2000, toM: 0 }),
    );
    await driveAway(runtime);
    await runtime.records.addMedia(id, [buildPickedMedia()]);

    await runtime.climb.finish();

    const view = await runtime.records.getRecordView(id);
    expect(view.path.filter(({ lat }) => lat < ORIGIN.lat)).toEqual([]);
    expect(view).toMatchObject({
      media: [],
      coverUri: null,
      distanceM: expect.closeTo(2000, -2.3),
    });
    expect(await runtime.records.listOwnRecords()).toMatchObject([{ coverUri: null }]);
  });

  it('cuts a note written at home, after the climb paused itself in the car', async () => {
    const runtime = await startRecordRuntime();
    const id = await walkWithAttachments(runtime);
    await driveAway(runtime);
    runtime.services.clock.advance(2 * HOUR_MS);
    await runtime.records.addNote(id, 'Back home');

    await runtime.climb.finish();

    expect((await runtime.records.getRecordView(id)).notes).toMatchObject([
      { text: 'Windy on top' },
    ]);
  });
});

describe('publishing', () => {
  it('sends the statistics of the kept part', async () => {
    const runtime = await startRecordRuntime();
    const startedAt = runtime.services.clock.now();
    const id = await recordClimb(runtime);

    await publishRecord(runtime, id, { range: { startedAt, endedAt: startedAt + 20 * MINUTE_MS } });
    await runtime.uploads.flushAll();

    expect(runtime.services.api.getRequests('put /records/{id}').at(-1).body).toMatchObject({
      state: 'published',
      visibility: 'public',
      distanceM: expect.closeTo(1000, -2),
      ascentM: expect.closeTo(300, -1),
      highestM: 1800,
    });
  });

  it('waits until a removed photo has left the server', async () => {
    const runtime = await startRecordRuntime();
    const { api } = runtime.services;
    const id = await recordClimb(runtime);
    await runtime.uploads.flushAll();
    api.respond('delete /media/{id}', createNetworkError('Signal lost'));
    await runtime.records.removeMedia((await runtime.records.getAttachments(id)).media[0].id);

    await publishRecord(runtime, id);
    await runtime.uploads.flushAll();

    expect(api.getRequests('put /records/{id}').at(-1).body.state).toBe('draft');
  });

  it('waits until a corrected note has reached the server', async () => {
    const runtime = await startRecordRuntime();
    const { api } = runtime.services;
    const id = await recordClimb(runtime);
    await runtime.uploads.flushAll();
    const [note] = (await runtime.records.getAttachments(id)).notes;
    api.respond('put /notes/{id}', createNetworkError('Signal lost'));
    await runtime.records.editNote(note.id, 'Calm on top');

    await publishRecord(runtime, id);
    await runtime.uploads.flushAll();

    expect(api.getRequests('put /notes/{id}').at(-1).body.text).toBe('Calm on top');
    expect(api.getRequests('put /records/{id}').at(-1).body.state).toBe('draft');
  });

  it('makes a record private without waiting for other uploads', async () => {
    const runtime = await startRecordRuntime();
    const { api } = runtime.services;
    api.respond('post /climbs/{id}/track-points', createNetworkError('Signal lost'));
    const id = await recordClimb(runtime);
    await publishRecord(runtime, id);

    await runtime.records.makePrivate(id);
    await runtime.uploads.flushAll();

    expect(api.getRequests('put /records/{id}').at(-1).body).toMatchObject({
      state: 'published',
      visibility: 'private',
    });
  });

  it('lists the chosen cover', async () => {
    const runtime = await startRecordRuntime();
    const id = await recordClimb(runtime);
    const cover = (await runtime.records.getAttachments(id)).media[1];

    await publishRecord(runtime, id, { coverMediaId: cover.id });

    expect(await runtime.records.listOwnRecords()).toMatchObject([{ coverUri: cover.uri }]);
  });
});

describe('deleting', () => {
  it('still reports the finish, but sends no part of the record', async () => {
    const runtime = await startRecordRuntime({ isOnline: false });
    const { api, connectivity, files } = runtime.services;
    await runtime.records.deleteRecord(await recordClimb(runtime));

    connectivity.setOnline(true);
    await runtime.uploads.flushAll();

    expect(listOperations(api).filter((name) => /climbs|records|media|notes/.test(name))).toEqual([
      'put /climbs/{id}',
      'delete /records/{id}',
    ]);
    expect(files.sizesByPath.size).toBe(0);
    expect(await runtime.database.getAll('SELECT t FROM track_points')).toEqual([]);
  });

  it('leaves nothing to send of a record made while signed out', async () => {
    const runtime = await startRecordRuntime({ user: null });

    await runtime.records.deleteRecord(await recordClimb(runtime));

    expect(await runtime.database.getAll(`SELECT kind FROM uploads WHERE kind <> 'plan'`)).toEqual(
      [],
    );
  });
});

it("hides one account's records from the next", async () => {
  const runtime = await startRecordRuntime({ isOnline: false });
  const id = await recordClimb(runtime);

  await runtime.session.signIn(buildUser({ id: OTHER_USER_ID }), 'other-token');

  expect(await runtime.records.listOwnRecords()).toEqual([]);
  expect(await runtime.records.getOwnRecord(id)).toBeNull();
  await expect(runtime.records.deleteRecord(id)).rejects.toThrow('has no record');
});
