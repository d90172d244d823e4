import { createGpxRoute } from '../src/domain/gpx/createGpxRoute';
import { getRouteTotals } from '../src/domain/route/routeLegs';
import { readGpxFile } from './readGpxFile';

function inspectFile(file: string) {
  try {
    const gpx = readGpxFile(file);
    const route = createGpxRoute(gpx);
    const { distanceM, ascentM, standardMin } = getRouteTotals(route);
    return {
      file,
      name: gpx.name,
      pointCount: gpx.points.length,
      distanceM: Math.round(distanceM),
      ascentM: Math.round(ascentM),
      standardMin,
      routePointCount: route.routePoints.length,
    };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return { file, error: error.message };
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent gpx:inspect -- FILE...');
  process.exitCode = 2;
}
for (const file of files) console.log(JSON.stringify(inspectFile(file)));
