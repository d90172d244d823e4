import type { Context } from '../src/context';
import type { FakeProviders } from './fakes/createFakeProviders';

export interface DevContext extends Context {
  /** The fakes behind `providers`, with their controls. */
  fakes: FakeProviders;
}
