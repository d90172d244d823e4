import type { Session } from '../auth/createSession';
import type { ClimbRecorder } from '../climb/createClimbRecorder';
import type { PlaceCatalog } from '../places/createPlaceCatalog';
import type { PlanLibrary } from '../plans/createPlanLibrary';
import type { PositionTracker } from '../position/createPositionTracker';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { TrackCache } from './createTrackCache';

export type RecordDependencies = Core & {
  session: Session;
  uploads: UploadQueue;
  position: PositionTracker;
  places: PlaceCatalog;
  plans: PlanLibrary;
  climb: ClimbRecorder;
  trackCache: TrackCache;
};
