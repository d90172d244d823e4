export interface NoticeCredentials {
  email: string;
  password: string;
}

/** A climbing notification. Instants are ISO 8601 strings in UTC. */
export interface Filing {
  accountId: string;
  title: string;
  startAt: string;
  plannedDescentAt: string;
  /** The first member is the leader. */
  members: { name: string; age: number; emergencyContact: string }[];
  leaderPhone: string;
  leaderAddress: string;
  gear: string;
  escapeNote: string;
  points: {
    name: string | null;
    lat: number;
    lon: number;
    elevationM: number | null;
    plannedAt: string;
    isOvernightStop: boolean;
  }[];
  path: { lat: number; lon: number }[];
}

export type FilingResult =
  { status: 'accepted'; reference: string } | { status: 'refused'; reason: string };

/**
 * The notification system; docs/notification-system.md gives the contract. Every operation is
 * idempotent, and rejects with a 503 `notice_unavailable` error when its outcome is unknown.
 */
export interface NoticeProvider {
  /** Returns the account's id, or null when the credentials are refused. */
  linkAccount(credentials: NoticeCredentials): Promise<string | null>;
  /** Files the notification, or updates the one that has this `filingId`. */
  putFiling(filingId: string, filing: Filing): Promise<FilingResult>;
  cancelFiling(filingId: string): Promise<void>;
  reportDescent(filingId: string, descendedAt: Date): Promise<void>;
}
