import type { Instant } from '../time/instant';

export type UploadKind =
  | 'profile'
  | 'sharingSettings'
  | 'plan'
  | 'planDeletion'
  | 'notice'
  | 'descentReport'
  | 'climb'
  | 'livePosition'
  | 'trackPoints'
  | 'note'
  | 'noteDeletion'
  | 'media'
  | 'mediaDeletion'
  | 'record'
  | 'recordDeletion'
  | 'receipt';

/** The queue holds at most one upload for each key. */
export interface UploadKey {
  kind: UploadKind;
  /** The id of the plan, climb, media item or other entity that the upload carries. */
  subjectId: string;
}

export interface Upload extends UploadKey {
  id: number;
  /** Increases each time the subject is enqueued again. */
  revision: number;
  createdAt: Instant;
  nextAttemptAt: Instant;
  attemptCount: number;
  /** A `failed` upload waits for the user's Retry or for a new change of its subject. */
  state: 'pending' | 'failed';
  /** The error code of the last attempt. */
  errorCode: string | null;
}
