import { parseArgs } from 'node:util';

import { createGpxRoute } from '../src/domain/gpx/createGpxRoute';
import { readGpxFile } from './readGpxFile';
import { replayTrack } from './replayTrack';

const USAGE = 'Usage: npm run --silent climb:replay -- --route ROUTE.gpx --track TRACK.gpx';

function replayClimb(): void {
  const { values } = parseArgs({
    options: { route: { type: 'string' }, track: { type: 'string' } },
  });
  if (!values.route || !values.track) throw new Error(USAGE);
  const route = createGpxRoute(readGpxFile(values.route));
  for (const line of replayTrack(route, readGpxFile(values.track).points)) {
    console.log(JSON.stringify(line));
  }
}

try {
  replayClimb();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
