export const RECORD_ID = '44444444-4444-4444-8444-444444444444';

export const REMOTE_TRACK = [
  { t: '2027-09-11T21:00:00.000Z', lat: 36.25, lon: 137.637, altM: 1500, accuracyM: 8 },
  { t: '2027-09-11T23:00:00.000Z', lat: 36.26, lon: 137.637, altM: 1800, accuracyM: 8 },
];

export function buildPickedMedia(overrides = {}) {
  return {
    kind: 'photo',
    uri: 'file:///cache/a.jpg',
    thumbnailUri: null,
    sizeBytes: 300_000,
    takenAt: null,
    ...overrides,
  };
}

/** The server's copy of a published record, as `get /records/mine/{id}` returns it. */
export function buildRemoteRecord(overrides = {}) {
  return {
    id: RECORD_ID,
    title: 'Dawn on Chogatake',
    body: 'Frost in the shade.',
    visibility: 'public',
    state: 'published',
    startedAt: '2027-09-11T21:00:00.000Z',
    endedAt: '2027-09-11T23:00:00.000Z',
    publishedAt: '2027-09-12T09:00:00.000Z',
    updatedAt: '2027-09-12T09:00:00.000Z',
    distanceM: 1100,
    ascentM: 300,
    highestM: 1800,
    coverMediaId: null,
    coverThumbnailUrl: '/media/photo/thumbnail?signature=1',
    captions: { photo: 'First light' },
    altitudeOffsetM: 0,
    passages: [],
    trackPointCount: REMOTE_TRACK.length,
    media: [
      {
        id: 'photo',
        kind: 'photo',
        sizeBytes: 1000,
        takenAt: '2027-09-11T22:00:00.000Z',
        lat: 36.255,
        lon: 137.637,
        url: '/media/photo?signature=1',
        thumbnailUrl: '/media/photo/thumbnail?signature=1',
      },
    ],
    notes: [
      {
        id: 'note',
        text: 'Water at the hut',
        at: '2027-09-11T22:10:00.000Z',
        lat: null,
        lon: null,
      },
    ],
    ...overrides,
  };
}

/** Another climber's record, as `get /records/{id}` returns it. */
export function buildPublicRecord(overrides = {}) {
  const record = buildRemoteRecord();
  const media = record.media.map((item) => ({ ...item, caption: record.captions[item.id] }));
  return { ...record, media, track: REMOTE_TRACK, authorName: 'Other Climber', ...overrides };
}
