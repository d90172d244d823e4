import type { TFunction } from 'i18next';

import { mapTypography } from '../../constants/map';
import type { Coordinate } from '../../domain/geo/coordinate';
import { listCourseTimes, type CourseTime } from '../../domain/map/courseTimes';
import { estimateTextWidthPt } from '../../domain/map/labelLayout';
import type { Annotation } from '../../domain/map/mapAnnotations';
import type { PlaceKind, PlacePoint } from '../../domain/place/placePoint';
import type { Route, RoutePoint } from '../../domain/route/route';
import { ellipsizeText } from '../../domain/text/ellipsizeText';
import { formatPlaceName, formatRoutePointName } from '../../i18n/formatName';
import { formatElevation } from '../../i18n/formatQuantity';
import { formatHoursMinutes } from '../../i18n/formatTime';

const PIN_RADIUS_PT = 13;
const SELECTED_PIN_RADIUS_PT = 16;
const DOT_RADIUS_PT = 7;
const BUBBLE_CLEARANCE_PT = 6;
const BUBBLE_HEIGHT_PT = 22;
const BUBBLE_PADDING_PT = 5;
const MAX_LABEL_LENGTH = 24;

export const LABEL_LINE_HEIGHT_PT = 14;
export const HALO_WIDTH_PT = 2;

export interface MapAnnotation extends Annotation {
  id: string;
  title: string;
  detail: string | null;
  /** Null draws a plain dot. */
  kind: PlaceKind | null;
  isSelected: boolean;
  accessibilityLabel: string;
  onPress?: () => void;
}

type PinFields = Pick<
  MapAnnotation,
  'id' | 'coordinate' | 'kind' | 'isSelected' | 'requiresLabel' | 'onPress'
>;

function createPin(fields: PinFields, name: string, detail: string | null): MapAnnotation {
  const title = ellipsizeText(name, MAX_LABEL_LENGTH);
  const textWidthPt = Math.max(
    estimateTextWidthPt(title, mapTypography.name.fontSize),
    estimateTextWidthPt(detail ?? '', mapTypography.detail.fontSize),
  );
  const unselectedRadiusPt = fields.kind ? PIN_RADIUS_PT : DOT_RADIUS_PT;
  return {
    ...fields,
    title,
    detail,
    hasPin: true,
    radiusPt: fields.isSelected ? SELECTED_PIN_RADIUS_PT : unselectedRadiusPt,
    labelSize: {
      width: textWidthPt + 2 * HALO_WIDTH_PT,
      height: (detail ? 2 : 1) * LABEL_LINE_HEIGHT_PT + 2 * HALO_WIDTH_PT,
    },
    accessibilityLabel: detail ? `${name}, ${detail}` : name,
  };
}

function createBubble(
  fields: Pick<MapAnnotation, 'id' | 'title' | 'accessibilityLabel'> & { coordinate: Coordinate },
  radiusPt: number,
): MapAnnotation {
  const textWidthPt = estimateTextWidthPt(fields.title, mapTypography.bubble.fontSize);
  return {
    ...fields,
    detail: null,
    kind: null,
    isSelected: false,
    hasPin: false,
    requiresLabel: true,
    radiusPt,
    labelSize: { width: textWidthPt + 2 * BUBBLE_PADDING_PT, height: BUBBLE_HEIGHT_PT },
  };
}

export function createPlacePin(
  place: PlacePoint,
  isSelected: boolean,
  onPress?: (place: PlacePoint) => void,
): MapAnnotation {
  const { id, kind } = place;
  return createPin(
    {
      id,
      coordinate: place,
      kind,
      isSelected,
      requiresLabel: !isSelected,
      onPress: onPress && (() => onPress(place)),
    },
    formatPlaceName(place),
    formatElevation(place.elevationM),
  );
}

export function createRoutePointPin(
  point: RoutePoint,
  isSelected: boolean,
  onPress?: (point: RoutePoint) => void,
): MapAnnotation {
  const { seq, kind, name, elevationM } = point;
  const elevation = elevationM === null ? null : formatElevation(elevationM);
  const fields = { id: `point-${seq}`, coordinate: point, kind, isSelected, requiresLabel: false };
  return createPin(
    { ...fields, onPress: onPress && (() => onPress(point)) },
    name === null && elevation ? elevation : formatRoutePointName(point),
    name === null ? null : elevation,
  );
}

export function createArrivalBubble(point: RoutePoint, time: string, t: TFunction): MapAnnotation {
  const accessibilityLabel = t('map.arrivalAt', { name: formatRoutePointName(point), time });
  return createBubble(
    { id: `arrival-${point.seq}`, coordinate: point, title: time, accessibilityLabel },
    PIN_RADIUS_PT,
  );
}

function formatCourseTime({ uphillMin, downhillMin, isMinimum }: CourseTime): string {
  const formatTime = (minutes: number) => formatHoursMinutes(minutes) + (isMinimum ? '+' : '');
  return downhillMin === null
    ? formatTime(uphillMin)
    : `↑${formatTime(uphillMin)} ↓${formatTime(downhillMin)}`;
}

export function createCourseTimeBubbles(
  route: Route,
  routeIndex: number,
  t: TFunction,
): MapAnnotation[] {
  return listCourseTimes(route).map((courseTime) => {
    const title = formatCourseTime(courseTime);
    return createBubble(
      {
        id: `time-${routeIndex}-${courseTime.seq}`,
        coordinate: courseTime.coordinate,
        title,
        accessibilityLabel: t('map.courseTime', { time: title }),
      },
      BUBBLE_CLEARANCE_PT,
    );
  });
}
