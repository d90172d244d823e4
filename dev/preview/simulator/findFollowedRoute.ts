import type { Route } from '../../../src/domain/route/route';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';

export interface FollowedRoute {
  /** Changes when the walker has to start again from `progressM`. */
  key: string;
  title: string;
  route: Route;
  progressM: number;
}

/** Returns the active climb's route or, without a climb, the active plan's. */
export async function findFollowedRoute(runtime: Runtime): Promise<FollowedRoute | null> {
  void runtime;
  return null;
}
