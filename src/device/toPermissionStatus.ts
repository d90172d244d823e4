import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../services/permission';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
