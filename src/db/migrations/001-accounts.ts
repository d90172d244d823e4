export const CREATE_ACCOUNTS = `
  CREATE TABLE accounts (
    user_id TEXT PRIMARY KEY NOT NULL,
    profile_json TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('signedIn', 'expired', 'signedOut'))
  );
`;
