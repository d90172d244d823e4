export const CREATE_UPLOADS = `
  CREATE TABLE uploads (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT,
    kind TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    dependencies_json TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    next_attempt_at INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed')),
    error_code TEXT,
    UNIQUE (kind, subject_id)
  );
  -- Its entries are in id order, so the oldest upload of a kind is found without a sort.
  CREATE INDEX uploads_by_kind ON uploads (user_id, kind);
`;
