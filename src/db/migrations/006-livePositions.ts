// `shared_fixes` is separate from `track_points`, so that only fixes recorded while sharing was on
// can ever reach a watcher.
export const CREATE_LIVE_POSITIONS = `
  CREATE TABLE sharing_switches (
    user_id TEXT PRIMARY KEY NOT NULL,
    changed_at INTEGER NOT NULL,
    clock_time INTEGER NOT NULL
  );

  CREATE TABLE live_shares (
    climb_id TEXT PRIMARY KEY REFERENCES climbs (id) ON DELETE CASCADE,
    user_id TEXT NOT NULL,
    shared_since INTEGER NOT NULL,
    next_position_due_at INTEGER NOT NULL,
    waiting_count INTEGER NOT NULL,
    sent_at INTEGER,
    sent_fix_at INTEGER
  );

  CREATE TABLE shared_fixes (
    climb_id TEXT NOT NULL REFERENCES live_shares (climb_id) ON DELETE CASCADE,
    at INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    PRIMARY KEY (climb_id, at)
  ) WITHOUT ROWID;
`;
