import type { z } from 'zod';

import type { recordUploadSchema } from '../../src/modules/records/recordSchemas';

export type RecordUploadBody = z.input<typeof recordUploadSchema>;

const START_MS = Date.parse('2026-07-29T21:00:00.000Z');

/** The instant `minute` minutes into the built climb, two days before the test clock's time. */
export function getClimbTime(minute: number): string {
  return new Date(START_MS + minute * 60_000).toISOString();
}

/** One point a minute, 22 m apart, due north from 36.25, 137.65. */
function buildTrackPoint(minute: number) {
  return {
    t: getClimbTime(minute),
    lat: Number((36.25 + minute * 0.0002).toFixed(6)),
    lon: 137.65,
    altM: 1500 + (minute % 1000),
    accuracyM: 8,
  };
}

export function buildTrackPoints(pointCount = 101) {
  return Array.from({ length: pointCount }, (_, minute) => buildTrackPoint(minute));
}

export function buildPassage(minute: number, name: string, englishName: string | null = null) {
  const { lat, lon, t } = buildTrackPoint(minute);
  return { name, englishName, kind: 'summit' as const, lat, lon, elevationM: 2000, at: t };
}

/** A public record that keeps the first 100 minutes of the track. */
export function buildRecordUpload(overrides: Partial<RecordUploadBody> = {}): RecordUploadBody {
  return {
    title: 'A clear day',
    body: 'The ladders were dry.',
    visibility: 'public',
    state: 'published',
    publishedAt: getClimbTime(200),
    updatedAt: getClimbTime(200),
    startedAt: getClimbTime(0),
    endedAt: getClimbTime(100),
    distanceM: 2200,
    ascentM: 100,
    highestM: 1600,
    altitudeOffsetM: 0,
    coverMediaId: null,
    captions: {},
    passages: [],
    ...overrides,
  };
}
