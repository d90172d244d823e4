import { useEffect, useState } from 'react';

import { useRuntime } from '../../../src/hooks/useRuntime';
import { runInBackground } from '../../../src/lib/runtime/runInBackground';
import { findFollowedRoute, type FollowedRoute } from '../simulator/findFollowedRoute';
import { usePhoneState } from './simulatorContext';

export function useFollowedRoute(): FollowedRoute | null {
  const runtime = useRuntime();
  const { routeKey } = usePhoneState().walker;
  const [followedRoute, setFollowedRoute] = useState<FollowedRoute | null>(null);

  useEffect(() => {
    runInBackground('Finding the route', findFollowedRoute(runtime).then(setFollowedRoute));
  }, [runtime, routeKey]);

  return followedRoute;
}
