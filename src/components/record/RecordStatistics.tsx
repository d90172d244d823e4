import { useTranslation } from 'react-i18next';

import type { TimeRange, TrackStatistics } from '../../domain/record/tripRecord';
import { MINUTE_MS } from '../../domain/time/instant';
import { formatInteger, formatKilometers } from '../../i18n/formatQuantity';
import { formatHoursMinutes } from '../../i18n/formatTime';
import { StatRow, type Stat } from '../common/StatRow';

export function RecordStatistics({ record }: { record: TimeRange & TrackStatistics }) {
  const { t } = useTranslation();
  const durationMin = (record.endedAt - record.startedAt) / MINUTE_MS;
  const stats: Stat[] = [
    { label: t('common.stats.time'), value: formatHoursMinutes(durationMin) },
    { label: t('common.stats.distance'), value: formatKilometers(record.distanceM), unit: 'km' },
    { label: t('common.stats.ascent'), value: formatInteger(record.ascentM), unit: 'm' },
  ];
  if (record.highestM !== null) {
    stats.push({
      label: t('common.stats.highest'),
      value: formatInteger(record.highestM),
      unit: 'm',
    });
  }
  return <StatRow stats={stats} />;
}
