import type { Session } from '../auth/createSession';
import type { ClimbRecorder } from '../climb/createClimbRecorder';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';

export interface SharingDependencies extends Core {
  session: Session;
  uploads: UploadQueue;
  climb: ClimbRecorder;
}
