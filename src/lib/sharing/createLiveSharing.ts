import { createLivePositionHandler } from './createLivePositionHandler';
import { createSharingObserver } from './createSharingObserver';
import { createSharingSettings } from './createSharingSettings';
import type { SharingDependencies } from './sharingDependencies';

export type LiveSharing = ReturnType<typeof createLiveSharing>;

export function createLiveSharing(dependencies: SharingDependencies) {
  const settings = createSharingSettings(dependencies);
  dependencies.climb.addObserver(createSharingObserver(dependencies));
  dependencies.uploads.registerHandler(
    'livePosition',
    createLivePositionHandler(dependencies, settings),
  );

  const { setEnabled, setIntervalMin, resetLink } = settings;
  return { setEnabled, setIntervalMin, resetLink };
}
