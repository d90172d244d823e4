import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '../../db/database';
import type { Services } from '../../services/services';

/** The dependencies of every use case. */
export interface Core {
  services: Services;
  database: Database;
  queryClient: QueryClient;
}
