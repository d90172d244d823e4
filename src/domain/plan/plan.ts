import type { Route } from '../route/route';
import type { Instant } from '../time/instant';

export interface Member {
  name: string;
  age: number;
  /** A phone number or an e-mail address. */
  emergencyContact: string;
}

export type NoticeState = 'draft' | 'filed' | 'descended' | 'failed';

export type PlanSource = 'manual' | 'gpx' | 'record';

export interface Plan {
  id: string;
  /** Null for a plan made while signed out. */
  userId: string | null;
  title: string;
  startAt: Instant;
  plannedDescentAt: Instant;
  members: Member[];
  gear: string;
  escapeNote: string;
  route: Route;
  noticeState: NoticeState;
  noticeRef: string | null;
  source: PlanSource;
}
