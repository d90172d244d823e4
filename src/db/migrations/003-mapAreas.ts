// Saved maps belong to the device, not to an account: they stay usable after a sign-out.
// A tile file's row is written before its download, with a null size, so no file is ever orphaned.
export const CREATE_MAP_AREAS = `
  CREATE TABLE map_areas (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('readyMade', 'custom', 'route')),
    source_id TEXT NOT NULL,
    name TEXT,
    english_name TEXT,
    bbox_json TEXT NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('downloading', 'ready', 'failed', 'deleting')),
    failure TEXT,
    tile_count INTEGER NOT NULL,
    saved_file_count INTEGER NOT NULL DEFAULT 0,
    size_bytes INTEGER NOT NULL DEFAULT 0,
    downloaded_at INTEGER
  );
  CREATE TABLE map_area_spans (
    area_id TEXT NOT NULL REFERENCES map_areas ON DELETE CASCADE,
    z INTEGER NOT NULL,
    x INTEGER NOT NULL,
    min_y INTEGER NOT NULL,
    max_y INTEGER NOT NULL,
    PRIMARY KEY (area_id, z, x, min_y)
  ) WITHOUT ROWID;
  CREATE INDEX map_area_spans_by_column ON map_area_spans (z, x);
  CREATE TABLE tile_files (
    z INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    layer TEXT NOT NULL,
    size_bytes INTEGER,
    cached_at INTEGER,
    PRIMARY KEY (z, x, y, layer)
  ) WITHOUT ROWID;
  CREATE TABLE saved_places (
    area_id TEXT NOT NULL REFERENCES map_areas ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    reading TEXT,
    english_name TEXT,
    kind TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (id, area_id)
  );
  CREATE INDEX saved_places_by_position ON saved_places (lat, lon);
`;
