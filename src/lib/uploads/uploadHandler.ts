import type { Api } from '../../api/api';
import type { ApiError } from '../../api/apiError';
import type { Transaction } from '../../db/database';

export interface UploadAttempt {
  subjectId: string;
  userId: string;
  /** Authorized as `userId`. */
  api: Api;
}

/** Stores the outcome of a request, in the transaction that removes the upload from the queue. */
export type UploadCompletion = (transaction: Transaction) => Promise<void>;

export interface UploadHandler {
  /**
   * Reads the subject's current state from SQLite and sends it. The request must be idempotent:
   * it is repeated when a response is lost.
   */
  send(attempt: UploadAttempt): Promise<UploadCompletion | undefined>;
  /** Stores a permanent refusal, in the transaction that marks the upload failed. */
  onFailed?(transaction: Transaction, subjectId: string, error: ApiError): Promise<void>;
  /** Retry after a refusal too, so the upload is never marked failed. */
  retriesEveryError?: boolean;
  maxBackoffMs?: number;
}
