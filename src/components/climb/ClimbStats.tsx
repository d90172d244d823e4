import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/time/instant';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { formatInteger, formatKilometers } from '../../i18n/formatQuantity';
import { formatHoursMinutes } from '../../i18n/formatTime';
import { StatRow, type Stat } from '../common/StatRow';

export function ClimbStats({ status }: { status: ClimbStatus }) {
  const { t } = useTranslation();
  const stats: Stat[] = [
    {
      label: t('climb.summary.elapsed'),
      value: formatHoursMinutes(Math.floor(status.elapsedMs / MINUTE_MS)),
    },
    { label: t('common.stats.distance'), value: formatKilometers(status.distanceM), unit: 'km' },
    { label: t('common.stats.ascent'), value: formatInteger(status.ascentM), unit: 'm' },
  ];
  const pace = { label: t('climb.summary.pace'), value: `×${status.paceFactor.toFixed(2)}` };
  return <StatRow stats={status.guidance ? [...stats, pace] : stats} />;
}
