import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatClockTime, formatDay, formatInteger, isSameJapanDay } from '../common/format';
import type { Statistic } from '../common/Statistics';
import type { Wording } from './createWording';
import { findStageEta } from './routeLocation';
import { hasValidEtas, type WatcherStatus } from './watcherStatus';

const MAX_STATISTIC_COUNT = 3;

/** Returns the figures that say most in `status`. */
export function listStatistics(
  climb: WatchedClimb,
  status: WatcherStatus,
  { text, now, language }: Wording,
): Statistic[] {
  const labels = text.statistics;
  const describeTime = (label: string, time?: string | null): Statistic | null => {
    if (!time) return null;
    const unit = isSameJapanDay(time, now) ? undefined : formatDay(time, language);
    return { label, value: formatClockTime(time), unit };
  };
  const describeNumber = (label: string, value: number | null | undefined, unit: string) =>
    typeof value === 'number' ? { label, value: formatInteger(value), unit } : null;

  const stageEta = hasValidEtas(climb, status) ? findStageEta(climb) : null;
  const etaLabel = stageEta?.isFinish ? labels.expectedDown : labels.expectedAtStop;
  const eta = describeTime(etaLabel, stageEta?.at);
  const startLabel = climb.plannedPointTimes ? labels.plannedStart : labels.started;
  const start = describeTime(startLabel, climb.startedAt);
  const planned = describeTime(labels.planned, climb.plannedDescentAt);
  const elevation = describeNumber(labels.elevation, climb.position?.elevationM, 'm');
  const battery = describeNumber(labels.battery, climb.position?.batteryPercent, '%');

  function listCandidates(): (Statistic | null)[] {
    if (status === 'descended') return [start, describeTime(labels.down, climb.endedAt)];
    if (!climb.position) return [start, planned];
    if (!eta) return [planned, elevation, battery];
    if (status === 'live' || status === 'offRoute') return [eta, elevation, battery, planned];
    return [eta, planned, battery, elevation];
  }

  return listCandidates()
    .filter((statistic) => statistic !== null)
    .slice(0, MAX_STATISTIC_COUNT);
}
