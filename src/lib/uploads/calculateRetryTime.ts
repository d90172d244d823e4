import type { Instant } from '../../domain/time/instant';
import { calculateBackoffMs, MAX_UPLOAD_DELAY_MS } from '../../domain/upload/backoff';
import type { Upload } from '../../domain/upload/upload';
import type { UploadHandler } from './uploadHandler';

export function calculateRetryTime(handler: UploadHandler, upload: Upload, now: Instant): Instant {
  const maxBackoffMs = handler.maxBackoffMs ?? MAX_UPLOAD_DELAY_MS;
  return now + calculateBackoffMs(upload.attemptCount, maxBackoffMs, Math.random());
}
