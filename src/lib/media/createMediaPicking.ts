import AsyncStorage from '@react-native-async-storage/async-storage';

import type { MediaPicker, MediaSource, PickedMedia } from '../../services/mediaPicker';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import type { AddMediaOutcome } from './createMediaLibrary';
import { reportMediaOutcomes } from './reportMediaOutcomes';

/** Stored, because Android can end the app while the camera is open. */
const TARGET_CLIMB_ID_KEY = 'mediaPickerClimbId';

/** Takes photos and videos from the camera or the library into a climb. */
export function createMediaPicking(
  mediaPicker: MediaPicker,
  addMedia: (climbId: string, items: PickedMedia[]) => Promise<AddMediaOutcome[]>,
) {
  async function pickMedia(climbId: string, source: MediaSource) {
    await AsyncStorage.setItem(TARGET_CLIMB_ID_KEY, climbId);
    const result = await mediaPicker.pickMedia(source);
    if (result.status === 'picked') reportMediaOutcomes(await addMedia(climbId, result.items));
    return result.status;
  }

  async function addInterruptedMedia(): Promise<void> {
    const climbId = await AsyncStorage.getItem(TARGET_CLIMB_ID_KEY);
    if (climbId === null) return;
    const items = await mediaPicker.takeInterruptedMedia();
    if (items.length > 0) reportMediaOutcomes(await addMedia(climbId, items));
  }

  async function start(): Promise<void> {
    const requestRecovery = () => runInBackground('Recovering picked media', addInterruptedMedia());
    requestRecovery();
    watchForeground(requestRecovery);
  }

  return { pickMedia, start };
}
