import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatClockTime, formatDay, formatMeters, isSameJapanDay } from '../common/format';
import { getPlaceName } from '../common/mapScene';
import type { Wording } from './createWording';
import { listTimelineRows, type TimelineRow } from './listTimelineRows';
import { hasValidEtas, type WatcherStatus } from './watcherStatus';

interface RowProps {
  row: TimelineRow;
  isNext: boolean;
  wording: Wording;
}

function Row({ row: { point, time, isPassed, leg }, isNext, wording }: RowProps) {
  const { text, language, now } = wording;
  const elevation = point.elevationM === null ? null : formatMeters(point.elevationM);
  const name = getPlaceName(point, language);

  return (
    <li class={isPassed ? 'is-passed' : undefined} aria-current={isNext ? 'step' : undefined}>
      <span class="timeline-time">
        {(isPassed || time) && (
          <span class="visually-hidden">
            {isPassed ? text.timeline.passed : text.timeline.expected}{' '}
          </span>
        )}
        {time && formatClockTime(time)}
        {time && !isSameJapanDay(time, now) && <small>{formatDay(time, language)}</small>}
      </span>
      <span class="timeline-name">
        {name ?? text.position.formatUnnamedRow(elevation)}{' '}
        {point.isOvernightStop && <span class="tag">{text.timeline.overnightStop}</span>}
      </span>
      {name && <small class="timeline-elevation">{elevation}</small>}
      <small class="timeline-leg">{leg}</small>
    </li>
  );
}

interface RouteTimelineProps {
  climb: WatchedClimb;
  status: WatcherStatus;
  wording: Wording;
}

export function RouteTimeline({ climb, status, wording }: RouteTimelineProps) {
  const { label, plannedCaption, expectedCaption, formatLateEstimate } = wording.text.timeline;
  const progress = climb.position?.progress;
  const showsEtas = hasValidEtas(climb, status);
  const rows = listTimelineRows(climb, showsEtas);
  if (rows.length === 0) return null;

  const rowsAhead = rows.filter((row) => !row.isPassed);
  const nextRow = showsEtas && progress ? rowsAhead[0] : null;

  return (
    <section class="card" aria-label={label}>
      {climb.title && <h2>{climb.title}</h2>}
      <ol class={rows.some((row) => row.time) ? 'timeline' : 'timeline has-no-times'}>
        {rows.map((row) => (
          <Row row={row} isNext={row === nextRow} wording={wording} />
        ))}
      </ol>
      {rowsAhead.some((row) => row.time) && (
        <p class="caption">
          {climb.plannedPointTimes ? plannedCaption : expectedCaption}{' '}
          {progress?.lateFinishEta &&
            formatLateEstimate(wording.formatTime(progress.lateFinishEta))}
        </p>
      )}
    </section>
  );
}
