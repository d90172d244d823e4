import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatCoordinate, formatDayAndTime, formatMeters } from '../common/format';
import type { Wording } from './createWording';
import { isNamed, locatePosition, type RoutePoint } from './routeLocation';

const MAX_LISTED_POINT_COUNT = 8;

export type RescueDetail = [label: string, value: string];

/** Keeps the ends, the summits and the overnight stops of a route too long to read out. */
function selectMainPoints(points: RoutePoint[]): RoutePoint[] {
  if (points.length <= MAX_LISTED_POINT_COUNT) return points;
  const landmarks = points
    .slice(1, -1)
    .filter((point) => point.kind === 'summit' || point.isOvernightStop)
    .slice(0, MAX_LISTED_POINT_COUNT - 2);
  return [...points.slice(0, 1), ...landmarks, ...points.slice(-1)];
}

/** Returns what the police ask for, leaving out what is unknown. */
export function listRescueDetails(climb: WatchedClimb, wording: Wording): RescueDetail[] {
  const { language, text } = wording;
  const { rescue } = text;
  const { position, partySize, noticeRef, plannedDescentAt } = climb;
  const joinParts = (parts: (string | null)[], separator: string) =>
    parts.filter(Boolean).join(separator);

  const location = locatePosition(climb);
  // The police know a place by its Japanese name.
  const needsJapaneseName = language === 'en' && location?.point.englishName && location.point.name;
  const japaneseName = needsJapaneseName ? `(${location.point.name})` : null;
  const elevation =
    typeof position?.elevationM === 'number' ? formatMeters(position.elevationM) : null;
  const mainPoints = selectMainPoints(climb.route?.points.filter(isNamed) ?? []);

  const details: [string, string | null][] = [
    [rescue.name, climb.displayName],
    [rescue.position, position ? formatCoordinate(position) : rescue.noPosition],
    [
      rescue.when,
      position && joinParts([formatDayAndTime(position.at, language), elevation], ' · '),
    ],
    [rescue.where, location && joinParts([wording.formatLocation(location), japaneseName], ' ')],
    [rescue.title, climb.title],
    [rescue.route, mainPoints.map(wording.formatPoint).join(' → ')],
    [
      climb.plannedPointTimes ? text.statistics.plannedStart : rescue.started,
      formatDayAndTime(climb.startedAt, language),
    ],
    [rescue.plannedDescent, plannedDescentAt && formatDayAndTime(plannedDescentAt, language)],
    [rescue.party, partySize ? rescue.formatParty(partySize) : null],
    [rescue.gear, climb.gear],
    [rescue.escapeRoute, climb.escapeNote],
    [rescue.notice, noticeRef && rescue.formatNotice(noticeRef)],
  ];
  return details.filter((detail): detail is RescueDetail => Boolean(detail[1]));
}
