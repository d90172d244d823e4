import { createGpxRoute } from '../../domain/gpx/createGpxRoute';
import { assertGpxSize } from '../../domain/gpx/gpxError';
import { parseGpx } from '../../domain/gpx/parseGpx';
import type { Plan } from '../../domain/plan/plan';
import type { PickedDocument } from '../../services/documentPicker';
import type { PlaceCatalog } from '../places/createPlaceCatalog';
import type { PlanLibrary } from './createPlanLibrary';

/** Creates a plan from a GPX file. Rejects with a GpxError, and creates nothing, for a bad file. */
export async function importGpx(
  { plans, places }: { plans: PlanLibrary; places: PlaceCatalog },
  document: PickedDocument,
): Promise<Plan> {
  assertGpxSize(document.sizeBytes);
  const gpx = parseGpx(await document.readBytes());
  return plans.createPlan({
    title: gpx.name ?? document.name.replace(/\.gpx$/i, ''),
    route: createGpxRoute(gpx, await places.findNearPath(gpx.points)),
    source: 'gpx',
  });
}
