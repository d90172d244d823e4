import type { Context } from '../context';
import type { Route } from '../http/route';
import type { PeriodicJob } from '../startPeriodicJob';

export interface ServerModule {
  routes: Route[];
  jobs?: PeriodicJob[];
  /** Runs after the database is connected and before the server listens. */
  start?(): Promise<void>;
  /** Runs when shutdown begins. It must end the module's open streams and connections. */
  stop?(): Promise<void>;
}

export interface ModuleDefinition {
  entities: (new () => object)[];
  /** Must not perform I/O: the OpenAPI generator calls it without a database. */
  create(context: Context): ServerModule;
}
