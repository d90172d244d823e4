import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatCourseTime, formatKilometers, formatMeters } from '../common/format';
import { listLandmarks, type RoutePoint } from './routeLocation';

export interface TimelineRow {
  point: RoutePoint;
  /** The time passed, the ETA or the planned time. */
  time: string | null;
  isPassed: boolean;
  /** The figures of the way to the next row. */
  leg: string | null;
}

/** `points` are those that the leg reaches, the last being its end. */
function formatLeg(start: RoutePoint, points: RoutePoint[]): string | null {
  const end = points.at(-1);
  if (!end) return null;
  const parts = [
    formatCourseTime(points.reduce((sumMin, point) => sumMin + point.standardMinFromPrev, 0)),
    formatKilometers(end.distanceM - start.distanceM),
  ];
  if (start.elevationM !== null && end.elevationM !== null) {
    const gainM = end.elevationM - start.elevationM;
    parts.push(`${gainM < 0 ? '↓' : '↑'}${formatMeters(Math.abs(gainM))}`);
  }
  return parts.join(' · ');
}

export function listTimelineRows(climb: WatchedClimb, showsEtas: boolean): TimelineRow[] {
  const { route, position, plannedPointTimes } = climb;
  if (!route) return [];
  const landmarks = listLandmarks(route);

  return landmarks.map(({ point, index }, landmarkIndex) => {
    const isPassed = index < (position?.progress?.nextPointIndex ?? 0);
    const reportedTime = isPassed || showsEtas ? position?.progress?.pointTimes[index] : null;
    const legEndIndex = landmarks[landmarkIndex + 1]?.index ?? index;
    return {
      point,
      time: plannedPointTimes?.[index] ?? reportedTime ?? null,
      isPassed,
      leg: formatLeg(point, route.points.slice(index + 1, legEndIndex + 1)),
    };
  });
}
