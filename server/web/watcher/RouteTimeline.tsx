import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import {
  formatClockTime,
  formatCourseTime,
  formatDay,
  formatKilometers,
  formatMeters,
  isSameJapanDay,
} from '../common/format';
import { getPlaceName } from '../common/mapScene';
import type { Wording } from './createWording';
import { hasValidEtas } from './listStatistics';
import type { RoutePoint } from './routeLocation';
import type { WatcherStatus } from './watcherStatus';

interface RouteTimelineProps {
  climb: WatchedClimb;
  status: WatcherStatus;
  wording: Wording;
}

function formatLeg(from: RoutePoint, to: RoutePoint): string {
  const parts = [
    formatCourseTime(to.standardMinFromPrev),
    formatKilometers(to.distanceM - from.distanceM),
  ];
  if (from.elevationM !== null && to.elevationM !== null) {
    const gainM = to.elevationM - from.elevationM;
    parts.push(`${gainM < 0 ? '↓' : '↑'}${formatMeters(Math.abs(gainM))}`);
  }
  return parts.join(' · ');
}

export function RouteTimeline({ climb, status, wording }: RouteTimelineProps) {
  const { text, language, now } = wording;
  const points = climb.route?.points ?? [];
  if (points.length === 0) return null;

  const progress = climb.position?.progress;
  const nextIndex = progress?.nextPointIndex ?? 0;
  const showsEtas = hasValidEtas(climb, status);
  const times = points.map((_, index) => {
    if (climb.plannedPointTimes) return climb.plannedPointTimes[index];
    return index < nextIndex || showsEtas ? progress?.pointTimes[index] : null;
  });
  const hasTimes = times.some(Boolean);
  const hasTimesAhead = times.slice(nextIndex).some(Boolean);
  const { plannedCaption, expectedCaption, formatLateEstimate } = text.timeline;
  const lateFinishEta = progress?.lateFinishEta;

  return (
    <section class="card" aria-label={text.timeline.label}>
      {climb.title && <h2>{climb.title}</h2>}
      <ol class={hasTimes ? 'timeline' : 'timeline has-no-times'}>
        {points.map((point, index) => {
          const time = times[index];
          const nextPoint = points[index + 1];
          const isPassed = index < nextIndex;
          const isNext = index === nextIndex && showsEtas && progress !== undefined;
          const elevation = point.elevationM === null ? null : formatMeters(point.elevationM);
          const name = getPlaceName(point, language);
          return (
            <li
              class={isPassed ? 'is-passed' : undefined}
              aria-current={isNext ? 'step' : undefined}
            >
              <span class="timeline-time">
                {(isPassed || time) && (
                  <span class="visually-hidden">
                    {isPassed ? text.timeline.passed : text.timeline.expected}{' '}
                  </span>
                )}
                {time && formatClockTime(time)}
                {time && !isSameJapanDay(time, now) && <small>{formatDay(time, language)}</small>}
              </span>
              <span class="timeline-name">{name ?? text.position.formatUnnamedRow(elevation)}</span>
              {name && <small class="timeline-elevation">{elevation}</small>}
              <small class="timeline-leg">
                {point.isOvernightStop && <span class="tag">{text.timeline.overnightStop}</span>}{' '}
                {nextPoint && formatLeg(point, nextPoint)}
              </small>
            </li>
          );
        })}
      </ol>
      {hasTimesAhead && (
        <p class="caption">
          {climb.plannedPointTimes ? plannedCaption : expectedCaption}{' '}
          {lateFinishEta && formatLateEstimate(wording.formatTime(lateFinishEta))}
        </p>
      )}
    </section>
  );
}
