import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/time/instant';
import {
  endsAfterForecast,
  hasDayPassed,
  isClimbDay,
  type ClimbPeriod,
  type Forecast,
} from '../../domain/weather/forecast';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ForecastDayCard } from './ForecastDayCard';

interface ForecastListProps {
  forecast: Forecast;
  /** The dates of the plan that the screen was opened from. */
  climbPeriod: ClimbPeriod | null;
}

export function ForecastList({ forecast, climbPeriod }: ForecastListProps) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const isOutdated = forecast.days.every((day) => hasDayPassed(day, now));

  return (
    <>
      {isOutdated && <Banner tone="warning" title={t('weather.outdated')} />}
      {!isOutdated && climbPeriod && endsAfterForecast(climbPeriod, forecast) && (
        <Banner
          title={t('weather.beyondForecast', { date: formatDate(climbPeriod.plannedDescentAt) })}
        />
      )}
      {forecast.days.map((day) => (
        <ForecastDayCard
          key={day.date}
          day={day}
          now={now}
          isClimbDay={climbPeriod !== null && isClimbDay(day, climbPeriod)}
        />
      ))}
      <AppText variant="caption" tone="secondary">
        {t('weather.caution')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('weather.source', { source: forecast.source })}
      </AppText>
    </>
  );
}
