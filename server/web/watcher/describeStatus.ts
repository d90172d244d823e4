import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { getPlaceName } from '../common/mapScene';
import type { Wording } from './createWording';
import { estimateLocation, findNextLandmark, findStageEta, locatePosition } from './routeLocation';
import { isPastPlannedDescent, type WatcherStatus } from './watcherStatus';

export interface StatusDescription {
  headline: string;
  /** The time that the status is about, when that is not the position's. */
  detail?: string;
  /** What the status means and what to do. */
  advice?: { title: string; paragraphs: (string | null)[] };
}

function describeSilence(climb: WatchedClimb, name: string, wording: Wording): string {
  const { stale } = wording.text;
  if (climb.overnightStay) return stale.afterStay;

  const estimate = estimateLocation(climb, wording.now);
  if (estimate?.kind === 'between') {
    return stale.between(
      name,
      wording.formatPoint(estimate.from),
      wording.formatPoint(estimate.to),
    );
  }
  if (estimate?.kind === 'reached') {
    return stale.reached(
      name,
      wording.formatPoint(estimate.point),
      wording.formatTime(estimate.at),
    );
  }
  return stale.body;
}

export function describeStatus(
  status: WatcherStatus,
  climb: WatchedClimb,
  wording: Wording,
): StatusDescription {
  const { text, now, language, formatTime } = wording;
  const name = text.formatName(climb.displayName);
  const relativeLocation = locatePosition(climb);
  const location = relativeLocation && wording.formatLocation(relativeLocation);
  // Each status reads only the times that getWatcherStatus found to be set.
  const formatKnownTime = (time: string | null) => (time ? formatTime(time) : '');
  const createAdvice = ({ title, body }: { title: string; body: string }) => ({
    title,
    paragraphs: [body],
  });

  switch (status) {
    case 'descended': {
      const { headline, detail, title, body } = text.descended;
      return {
        headline: headline(name),
        detail: detail(formatKnownTime(climb.endedAt)),
        advice: { title, paragraphs: [body(formatTime(climb.expiresAt))] },
      };
    }
    case 'sharingOff': {
      const { headline, detail, title, body, late } = text.sharingOff;
      const isLate = isPastPlannedDescent(climb, now);
      const lateAdvice = isLate ? late(formatKnownTime(climb.plannedDescentAt)) : null;
      return {
        headline: headline(name),
        detail: detail(formatKnownTime(climb.sharingOffAt)),
        advice: { title, paragraphs: [body, lateAdvice] },
      };
    }
    case 'arrived':
      return {
        headline: text.arrived.headline,
        detail: text.arrived.detail(name, formatKnownTime(climb.arrivedAt)),
        advice: createAdvice(text.arrived),
      };
    case 'overdue': {
      const { headline, detail } = text.overdue;
      const plannedAt = climb.plannedDescentAt;
      return {
        headline: headline(name),
        detail: plannedAt ? detail(formatTime(plannedAt), wording.formatAge(plannedAt)) : undefined,
      };
    }
    case 'runningLate': {
      const { headline, title, eta, body } = text.runningLate;
      const stageEta = findStageEta(climb);
      const etaAdvice = stageEta?.isFinish ? eta(formatTime(stageEta.at)) : null;
      return { headline: headline(name), advice: { title, paragraphs: [etaAdvice, body] } };
    }
    case 'waiting': {
      const { headline, planned, started } = text.waiting;
      const formatStart = climb.plannedPointTimes ? planned : started;
      return {
        headline,
        detail: formatStart(name, formatTime(climb.startedAt)),
        advice: createAdvice(text.waiting),
      };
    }
    case 'overnight': {
      const place = climb.overnightStay && getPlaceName(climb.overnightStay, language);
      return {
        headline: text.overnight.headline(name, place),
        advice: createAdvice(text.overnight),
      };
    }
    case 'paused':
      return { headline: text.paused.headline(name, location), advice: createAdvice(text.paused) };
    case 'stale':
      return {
        headline: text.stale.headline(name, location),
        advice: { title: text.stale.title, paragraphs: [describeSilence(climb, name, wording)] },
      };
    case 'offRoute':
      return { headline: text.offRoute.headline(name), advice: createAdvice(text.offRoute) };
    case 'live': {
      const nextPoint = findNextLandmark(climb);
      return { headline: text.live.headline(name, nextPoint && wording.formatPoint(nextPoint)) };
    }
  }
}
