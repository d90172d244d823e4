import type { Climb } from '../../domain/climb/climb';
import {
  getNavigationStatus,
  type NavigationStatus,
} from '../../domain/navigation/navigationStatus';
import { SECOND_MS, type Instant } from '../../domain/time/instant';
import { useNow } from '../useNow';

/** Times show whole minutes, and each fix renders again anyway. */
export const STATUS_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface ClimbStatus extends NavigationStatus {
  climb: Climb;
  now: Instant;
}

export function useClimbStatus(climb: Climb): ClimbStatus {
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  return { ...getNavigationStatus(climb.route, climb.navigation, now), climb, now };
}
