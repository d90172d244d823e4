import type { Instant } from '../domain/time/instant';

export interface Clock {
  now(): Instant;
}
