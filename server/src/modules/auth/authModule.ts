import type { ModuleDefinition } from '../serverModule';
import { createAuthRoutes } from './authRoutes';
import { deleteExpiredSignInCodes } from './emailCodeService';
import { RateLimitCounter } from './rateLimitCounter.entity';
import { deleteExpiredRateLimits } from './rateLimits';
import { SignInCode } from './signInCode.entity';
import { StoredSession } from './storedSession.entity';

const CLEANUP_INTERVAL_MS = 3_600_000;

export const authModule: ModuleDefinition = {
  entities: [StoredSession, SignInCode, RateLimitCounter],
  create: (context) => ({
    routes: createAuthRoutes(context),
    jobs: [
      {
        name: 'Delete expired sign-in codes',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteExpiredSignInCodes(context),
      },
      {
        name: 'Delete expired rate limits',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteExpiredRateLimits(context),
      },
    ],
  }),
};
