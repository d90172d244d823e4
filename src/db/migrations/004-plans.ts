// Routes have their own table, so that listing or updating plans never reads or rewrites a path.
export const CREATE_PLANS = `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY NOT NULL,
    user_id TEXT,
    title TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    planned_descent_at INTEGER NOT NULL,
    members_json TEXT NOT NULL,
    leader_phone TEXT NOT NULL,
    leader_address TEXT NOT NULL,
    gear TEXT NOT NULL,
    escape_note TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('manual', 'gpx', 'record')),
    edited_at INTEGER NOT NULL,
    activation_seq INTEGER,
    notice_state TEXT NOT NULL DEFAULT 'draft'
      CHECK (notice_state IN ('draft', 'filed', 'descended', 'failed')),
    notice_ref TEXT,
    notice_refusal_reason TEXT,
    filed_edited_at INTEGER,
    has_unconfirmed_filing INTEGER NOT NULL DEFAULT 0,
    notice_revision INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE plan_routes (
    plan_id TEXT PRIMARY KEY NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
    needs_elevations INTEGER NOT NULL,
    overview_json TEXT NOT NULL,
    route_json TEXT NOT NULL
  );

  CREATE TABLE deleted_plans (id TEXT PRIMARY KEY NOT NULL, user_id TEXT);

  CREATE TABLE descent_reports (
    plan_id TEXT PRIMARY KEY NOT NULL,
    user_id TEXT,
    descended_at INTEGER NOT NULL
  );
`;
