import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { assertGpxSize } from '../src/domain/gpx/gpxError';
import { type Gpx, parseGpx } from '../src/domain/gpx/parseGpx';

/** npm runs scripts from the project root, so `file` is resolved against the caller's directory. */
export function readGpxFile(file: string): Gpx {
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  assertGpxSize(statSync(path).size);
  return parseGpx(readFileSync(path));
}
