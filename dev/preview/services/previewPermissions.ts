import type { PermissionStatus } from '../../../src/services/permission';
import { phoneStore } from '../simulator/phoneStore';

type PermissionKey = 'locationPermission' | 'notificationPermission' | 'cameraPermission';

/** The simulated user accepts the first prompt, and repeats an earlier refusal. */
export async function requestPreviewPermission(key: PermissionKey): Promise<PermissionStatus> {
  if (phoneStore.getState()[key] === 'undetermined') phoneStore.setState({ [key]: 'granted' });
  return phoneStore.getState()[key];
}
