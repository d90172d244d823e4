import { useTranslation } from 'react-i18next';

import type { Route } from '../../domain/route/route';
import { getRouteTotals } from '../../domain/route/routeLegs';
import { formatInteger, formatKilometers } from '../../i18n/formatQuantity';
import { formatHoursMinutes } from '../../i18n/formatTime';
import { StatRow } from '../common/StatRow';

export function RouteStats({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { distanceM, ascentM, standardMin } = getRouteTotals(route);
  return (
    <StatRow
      stats={[
        { label: t('common.stats.distance'), value: formatKilometers(distanceM), unit: 'km' },
        { label: t('common.stats.ascent'), value: formatInteger(ascentM), unit: 'm' },
        { label: t('common.stats.courseTime'), value: formatHoursMinutes(standardMin) },
      ]}
    />
  );
}
