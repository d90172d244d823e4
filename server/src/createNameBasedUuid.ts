import { createHash } from 'node:crypto';

/** Returns a version 8 UUID that depends only on `name`. */
export function createNameBasedUuid(name: string): string {
  return createHash('sha256')
    .update(name)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
