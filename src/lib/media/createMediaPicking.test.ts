import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPickedMedia } from '../../../test/builders/buildRecord';
import { startRecordRuntime } from '../../../test/recordClimb';
import { startClimb } from '../../../test/startClimb';
import { restartRuntime } from '../../../test/startRuntime';
import { listClimbMedia } from '../../db/mediaRepository';

/** Opens the camera for a new climb, and leaves the photo as Android does after ending the app. */
async function interruptCamera() {
  const runtime = await startRecordRuntime({ isOnline: false });
  const { id: climbId } = await startClimb(runtime);
  await runtime.records.pickMedia(climbId, 'photoCamera');
  runtime.services.mediaPicker.takeInterruptedMedia.mockResolvedValueOnce([buildPickedMedia()]);
  return { runtime, climbId };
}

function waitForMediaCount(runtime, climbId, mediaCount) {
  return waitFor(async () =>
    expect(await listClimbMedia(runtime.database, climbId)).toHaveLength(mediaCount),
  );
}

describe('a photo taken while Android ended the app', () => {
  it('is added to its climb at the next launch', async () => {
    const { runtime, climbId } = await interruptCamera();

    const restartedRuntime = await restartRuntime(runtime);

    await waitForMediaCount(restartedRuntime, climbId, 1);
  });

  it('is added on return to the foreground when only the screen was ended', async () => {
    AppState.addEventListener.mockClear();
    const { runtime, climbId } = await interruptCamera();

    for (const [, handleAppState] of AppState.addEventListener.mock.calls) handleAppState('active');

    await waitForMediaCount(runtime, climbId, 1);
  });
});
