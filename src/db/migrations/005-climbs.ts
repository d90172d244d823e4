// The route has its own table because SQLite rewrites a whole row on each update, and `climbs` is
// updated with every batch of fixes.
export const CREATE_CLIMBS = `
  CREATE TABLE climbs (
    id TEXT PRIMARY KEY,
    user_id TEXT,
    plan_id TEXT,
    title TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    planned_descent_at INTEGER NOT NULL,
    party_size INTEGER,
    gear TEXT NOT NULL,
    escape_note TEXT NOT NULL,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    pace_factor REAL NOT NULL,
    revision INTEGER NOT NULL,
    route_revision INTEGER NOT NULL,
    navigation_json TEXT NOT NULL
  );
  CREATE UNIQUE INDEX climbs_one_open ON climbs ((state <> 'finished')) WHERE state <> 'finished';

  CREATE TABLE climb_routes (
    climb_id TEXT PRIMARY KEY REFERENCES climbs (id) ON DELETE CASCADE,
    route_json TEXT NOT NULL,
    has_changed_route INTEGER NOT NULL,
    earlier_passages_json TEXT NOT NULL
  );

  CREATE TABLE track_points (
    climb_id TEXT NOT NULL REFERENCES climbs (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL NOT NULL,
    uploaded INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (climb_id, t)
  ) WITHOUT ROWID;
  CREATE INDEX track_points_not_uploaded ON track_points (climb_id, uploaded, t) WHERE uploaded = 0;
`;
