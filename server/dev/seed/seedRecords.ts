import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { subDays } from 'date-fns/subDays';
import { v5 as createNameBasedUuid } from 'uuid';
import { isRomaji } from 'wanakana';

import type { Context } from '../../src/context';
import { insertUser } from '../../src/modules/account/userService';
import { type ClimbKey, saveClimb } from '../../src/modules/climbs/climbService';
import { receiveChunk } from '../../src/modules/media/receiveChunk';
import { Note } from '../../src/modules/notes/note.entity';
import { saveRecord } from '../../src/modules/records/ownRecordService';
import { TripRecord } from '../../src/modules/records/tripRecord.entity';
import { insertTrackPoints } from '../../src/modules/trackPoints/trackPointQueries';
import type { TrackPointFields } from '../../src/modules/trackPoints/trackPointSchemas';
import { getOffsetToMorningMs } from '../simulatedClock';
import { buildDemoRoute } from '../terrain/buildDemoRoute';
import { DEMO_TRIPS, type DemoTrip } from './demoTrips';
import { type PhotoPalette, renderRidgePhoto } from './renderRidgePhoto';
import { simulateWalk } from './simulateWalk';

const ID_NAMESPACE = '9a1f3c52-7d64-4e0b-b1a8-52c7e9d0f316';
const AUTHOR_NAMES = {
  en: ['Ren', 'Maya', 'Tom'],
  ja: ['はるか', 'やまびこ', 'けんた', 'こまくさ'],
};
const PALETTES: PhotoPalette[] = ['day', 'dawn', 'mist', 'autumn', 'day'];
/** Older records get one photo, which keeps seeding quick. */
const DETAILED_RECORD_COUNT = 6;
const CAPTIONS = {
  en: ['The view from the top', 'On the way up', 'Looking back on the way down'],
  ja: ['山頂からの眺め', '登りの途中で', '下りで振り返って'],
};
/** Where each captioned photo is taken, as a share of the track. */
const PHOTO_TRACK_RATIOS = [0.49, 0.27, 0.66];
const NOTE_TRACK_RATIO = 0.38;

const FINISHED_CLIMB = {
  revision: 1,
  state: 'finished',
  planId: null,
  paceFactor: 1,
  isShared: false,
  route: null,
  plannedDescentAt: null,
  partySize: 1,
  gear: '',
  escapeNote: '',
  hasTurnedBack: false,
  hasChangedRoute: false,
  arrivedAt: null,
  overnightStay: null,
} as const;

/** Publishes records along the demo trails. It skips those that exist. */
export async function seedRecords(context: Context): Promise<void> {
  const records = DEMO_TRIPS.flatMap((trip) =>
    trip.titles.map((title, titleIndex) => ({ trip, title, titleIndex })),
  ).sort((first, second) => first.titleIndex - second.titleIndex);
  await Promise.all(
    records.map(({ trip, title }, index) => seedRecord(context, trip, title, index)),
  );
}

export function createDemoId(name: string): string {
  return createNameBasedUuid(name, ID_NAMESPACE);
}

async function seedRecord(context: Context, trip: DemoTrip, title: string, index: number) {
  const { manager } = context.dataSource;
  const language = isRomaji(title) ? 'en' : 'ja';
  const displayName = AUTHOR_NAMES[language][index % AUTHOR_NAMES[language].length] ?? '';
  const key = { id: createDemoId(title), userId: createDemoId(displayName) };
  if (await manager.existsBy(TripRecord, { id: key.id })) return;

  const nowMs = context.clock.now().getTime();
  const morningMs = nowMs + getOffsetToMorningMs(nowMs) + ((index * 17) % 40) * 60_000;
  const route = buildDemoRoute(trip.placeNames);
  const { track, ...walk } = simulateWalk(route, subDays(morningMs, 3 + 2 * index), title);
  const { startedAt, endedAt, distanceM, ascentM } = walk;
  const getPoint = (ratio: number) => track[Math.floor(track.length * ratio)];

  await insertUser(context, { id: key.userId, email: null, authProvider: 'email', displayName });
  await saveClimb(context, key, {
    ...FINISHED_CLIMB,
    title,
    startedAt,
    endedAt,
    distanceM,
    ascentM,
  });
  await insertTrackPoints(manager, key.id, track);

  const notePoint = getPoint(NOTE_TRACK_RATIO);
  if (notePoint) {
    const { lat, lon, t: at } = notePoint;
    const note = { id: createDemoId(`${title} note`), climbId: key.id, text: trip.note[language] };
    await manager.save(Note, { ...note, lat, lon, at });
  }

  const captions: Record<string, string> = {};
  const photoRatios = PHOTO_TRACK_RATIOS.slice(0, index < DETAILED_RECORD_COUNT ? undefined : 1);
  for (const [photoIndex, point] of photoRatios.map(getPoint).entries()) {
    const id = createDemoId(`${title} photo ${photoIndex}`);
    const palette = PALETTES[(index + photoIndex) % PALETTES.length] ?? 'day';
    if (point) await uploadPhoto(context, key, { id, palette, point });
    captions[id] = CAPTIONS[language][photoIndex] ?? '';
  }

  await saveRecord(context, key, {
    ...walk,
    title,
    body: trip.body[language],
    visibility: 'public',
    state: 'published',
    publishedAt: endedAt,
    updatedAt: endedAt,
    coverMediaId: Object.keys(captions)[0] ?? null,
    captions,
    altitudeOffsetM: 0,
  });
}

async function uploadPhoto(
  context: Context,
  { id: climbId, userId }: ClimbKey,
  { id, palette, point }: { id: string; palette: PhotoPalette; point: TrackPointFields },
) {
  const photo = await renderRidgePhoto(palette, id);
  const directory = await mkdtemp(path.join(tmpdir(), 'shirube-seed-'));
  const chunk = { path: path.join(directory, id), size: photo.length };
  await writeFile(chunk.path, photo);
  await receiveChunk(context, userId, {
    remoteKey: id,
    climbId,
    kind: 'photo',
    sizeBytes: chunk.size,
    offsetBytes: 0,
    takenAt: point.t,
    lat: point.lat,
    lon: point.lon,
    chunk,
  }).finally(() => rm(directory, { recursive: true }));
}
