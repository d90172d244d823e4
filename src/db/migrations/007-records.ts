// Media and notes have no foreign key: they precede their record, and on a new phone they have no
// climb. A record keeps its own copy of the track for the same reason, as one value that loads fast.
export const CREATE_RECORDS = `
  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    climb_id TEXT NOT NULL,
    user_id TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'video')),
    file_path TEXT,
    thumbnail_path TEXT,
    size_bytes INTEGER NOT NULL,
    taken_at INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    upload_state TEXT NOT NULL CHECK (upload_state IN ('pending', 'uploading', 'done', 'failed')),
    uploaded_bytes INTEGER NOT NULL,
    remote_path TEXT,
    remote_thumbnail_path TEXT
  );
  CREATE INDEX media_by_climb ON media (climb_id, taken_at);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    climb_id TEXT NOT NULL,
    user_id TEXT,
    text TEXT NOT NULL,
    at INTEGER NOT NULL,
    lat REAL,
    lon REAL
  );
  CREATE INDEX notes_by_climb ON notes (climb_id, at);

  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    user_id TEXT,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    visibility TEXT NOT NULL CHECK (visibility IN ('private', 'public')),
    state TEXT NOT NULL CHECK (state IN ('draft', 'published')),
    published_at INTEGER,
    updated_at INTEGER NOT NULL,
    cover_media_id TEXT,
    captions_json TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    highest_m REAL,
    altitude_offset_m REAL NOT NULL,
    passages_json TEXT NOT NULL,
    remote_cover_path TEXT
  );

  CREATE TABLE record_tracks (
    record_id TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE,
    point_count INTEGER NOT NULL,
    points_json TEXT NOT NULL
  );
`;
