import type { Coordinate } from '../geo/coordinate';
import type { Route } from '../route/route';
import type { Instant } from '../time/instant';

export const MAX_PLAN_TITLE_LENGTH = 120;
export const MAX_PLAN_NOTE_LENGTH = 1000;
export const MAX_MEMBER_COUNT = 100;
export const MAX_MEMBER_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;

export interface Member {
  name: string;
  age: number;
  /** A phone number or an e-mail address. */
  emergencyContact: string;
}

export type NoticeState = 'draft' | 'filed' | 'descended' | 'failed';

export type PlanSource = 'manual' | 'gpx' | 'record';

/** What the user enters in the editor's forms. A draft may leave any text empty. */
export interface PlanFields {
  title: string;
  startAt: Instant;
  plannedDescentAt: Instant;
  /** The first member is the leader. */
  members: Member[];
  leaderPhone: string;
  leaderAddress: string;
  gear: string;
  escapeNote: string;
}

/** The filing as the server last reported it. The phone never derives these values. */
export interface PlanNotice {
  noticeState: NoticeState;
  noticeRef: string | null;
  /** The notification system's reason for refusing the last filing or update. */
  noticeRefusalReason: string | null;
  /** The `editedAt` of the version that the notification system holds. */
  filedEditedAt: Instant | null;
  /** A first filing was sent without an answer, so the notification system may hold it. */
  hasUnconfirmedFiling: boolean;
}

export const UNFILED_NOTICE: PlanNotice = {
  noticeState: 'draft',
  noticeRef: null,
  noticeRefusalReason: null,
  filedEditedAt: null,
  hasUnconfirmedFiling: false,
};

/** A plan without its route. */
export interface PlanDetails extends PlanFields, PlanNotice {
  id: string;
  /** Null for a plan made while signed out. */
  userId: string | null;
  source: PlanSource;
  /** The time of the user's last change. It increases with every change, so it names a version. */
  editedAt: Instant;
}

export interface Plan extends PlanDetails {
  route: Route;
}

/** What a list needs from a route. It is stored, so that a list parses no full path. */
export interface RouteOverview {
  routePointCount: number;
  distanceM: number;
  ascentM: number;
  standardMin: number;
  thumbnailPath: Coordinate[];
}

export interface PlanSummary
  extends
    PlanNotice,
    Pick<PlanDetails, 'id' | 'title' | 'startAt' | 'plannedDescentAt' | 'editedAt'> {
  overview: RouteOverview;
}
