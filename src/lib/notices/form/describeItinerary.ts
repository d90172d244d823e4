import { getElement } from '../../../domain/geo/getElement';
import type { Plan } from '../../../domain/plan/plan';
import type { RoutePoint } from '../../../domain/route/route';
import { getRouteSchedule } from '../../../domain/route/routeSchedule';
import type { Instant } from '../../../domain/time/instant';
import { formatCoordinate, formatElevation } from '../../../i18n/formatQuantity';
import { formatClockTime } from '../../../i18n/formatTime';
import { formatFormDate } from './formatFormDate';

const MAX_PRINTED_POINT_COUNT = 40;

export interface ItineraryDay {
  date: string;
  text: string;
}

function selectEvenly(points: RoutePoint[], count: number): RoutePoint[] {
  if (points.length <= count) return points;
  return Array.from({ length: count }, (_, index) =>
    getElement(points, Math.floor((index * points.length) / count)),
  );
}

/** Keeps, as far as they fit: the ends, overnight stops, summits, named points, and the rest. */
function selectPrintedPoints(points: RoutePoint[]): RoutePoint[] {
  const priorities: ((point: RoutePoint) => boolean)[] = [
    (point) => point.seq === 0 || point.seq === points.length - 1,
    (point) => point.isOvernightStop,
    (point) => point.kind === 'summit',
    (point) => point.name !== null,
    () => true,
  ];
  const selected = new Set<RoutePoint>();
  for (const hasPriority of priorities) {
    const candidates = points.filter((point) => hasPriority(point) && !selected.has(point));
    for (const point of selectEvenly(candidates, MAX_PRINTED_POINT_COUNT - selected.size)) {
      selected.add(point);
    }
  }
  return points.filter((point) => selected.has(point));
}

/** An unnamed point is given by its coordinates, which rescuers can use. */
function getPointName(point: RoutePoint): string {
  return point.name ?? formatCoordinate(point);
}

function describeArrival(point: RoutePoint): string {
  const elevation = point.elevationM === null ? '' : `（${formatElevation(point.elevationM)}）`;
  return `${getPointName(point)}${elevation}${point.isOvernightStop ? '【泊】' : ''}`;
}

/** Returns a line for each day, such as "05:30 上高地 → 08:03 岳沢小屋【泊】". */
export function describeItinerary({ route, startAt }: Plan) {
  const { arrivalTimes, stages } = getRouteSchedule(route, startAt);
  const points = selectPrintedPoints(route.routePoints);
  const days: ItineraryDay[] = [];

  function addEntry(at: Instant, description: string): void {
    const date = formatFormDate(at, 'M月d日(E)');
    const text = `${formatClockTime(at)} ${description}`;
    const lastDay = days[days.length - 1];
    if (lastDay?.date === date) lastDay.text += ` → ${text}`;
    else days.push({ date, text });
  }

  for (const point of points) {
    addEntry(getElement(arrivalTimes, point.seq), describeArrival(point));
    const nextStage = stages.find(({ firstSeq }) => firstSeq === point.seq && firstSeq > 0);
    if (nextStage) addEntry(nextStage.startAt, `${getPointName(point)} 発`);
  }
  return { days, printedPointCount: points.length };
}
