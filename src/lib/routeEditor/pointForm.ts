import { z } from 'zod';

import { getElement } from '../../domain/geo/getElement';
import { PLACE_KINDS } from '../../domain/place/placePoint';
import type { Route, RoutePoint } from '../../domain/route/route';
import { overwriteLegTime, setOvernightStop } from '../../domain/route/routePoint';
import { labelPoint } from '../../domain/routeEditing/editPoints';
import { truncateText } from '../../domain/text/truncateText';
import { formatRoutePointName } from '../../i18n/formatName';
import { i18n } from '../../i18n/i18n';

const MAX_POINT_NAME_LENGTH = 60;
const MAX_LEG_MIN = 24 * 60;

function isLegTime(text: string): boolean {
  return text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_LEG_MIN);
}

export const pointFormSchema = z.object({
  name: z
    .string()
    .trim()
    .max(MAX_POINT_NAME_LENGTH, { error: () => i18n.t('routeEditor.point.nameError') }),
  kind: z.enum(PLACE_KINDS).nullable(),
  isOvernightStop: z.boolean(),
  /** Empty for the calculated time. */
  legMin: z
    .string()
    .normalize('NFKC')
    .trim()
    .refine(isLegTime, { error: () => i18n.t('routeEditor.point.legTimeError') }),
});

export type PointFormValues = z.infer<typeof pointFormSchema>;

export function getPointFormValues(point: RoutePoint): PointFormValues {
  return {
    // An imported name can be longer than the form allows.
    name:
      point.name === null ? '' : truncateText(formatRoutePointName(point), MAX_POINT_NAME_LENGTH),
    kind: point.kind,
    isOvernightStop: point.isOvernightStop,
    legMin: point.isStandardMinOverwritten ? String(point.standardMinFromPrev) : '',
  };
}

/** Applies the values that the user changed. Returns `route` itself when there are none. */
export function applyPointForm(route: Route, seq: number, values: PointFormValues): Route {
  const initial = getPointFormValues(getElement(route.routePoints, seq));
  const { name, kind, isOvernightStop, legMin } = values;
  let result = route;
  if (name !== initial.name) result = labelPoint(result, seq, { name: name || null });
  if (kind !== initial.kind) result = labelPoint(result, seq, { kind });
  if (isOvernightStop !== initial.isOvernightStop) {
    result = setOvernightStop(result, seq, isOvernightStop);
  }
  if (legMin !== initial.legMin) {
    result = overwriteLegTime(result, seq, legMin === '' ? null : Number(legMin));
  }
  return result;
}
