import type { TFunction } from 'i18next';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanDates } from '../../domain/plan/defaultDates';
import { listPlanWarnings, type PlanWarning } from '../../domain/plan/planWarnings';
import type { Route } from '../../domain/route/route';
import type { Instant } from '../../domain/time/instant';
import { getJapanDayDifference } from '../../domain/time/japanTime';
import { formatClockTime, formatDateTime } from '../../i18n/formatTime';
import { Banner } from '../common/Banner';

function describeWarning(
  warning: PlanWarning,
  startAt: Instant,
  t: TFunction,
): ComponentProps<typeof Banner> {
  const formatTime = (instant: Instant) =>
    getJapanDayDifference(startAt, instant) === 0
      ? formatClockTime(instant)
      : formatDateTime(instant);

  switch (warning.type) {
    case 'afterSunset':
      return {
        tone: 'warning',
        icon: SunHorizonIcon,
        title: t('plan.warnings.afterSunset.title'),
        message: t('plan.warnings.afterSunset.message', {
          finish: formatTime(warning.finishAt),
          sunset: formatClockTime(warning.sunsetAt),
        }),
      };
    case 'beforeSunrise':
      return {
        tone: 'warning',
        icon: MoonIcon,
        title: t('plan.warnings.beforeSunrise.title'),
        message: t('plan.warnings.beforeSunrise.message', {
          finish: formatTime(warning.finishAt),
          sunrise: formatClockTime(warning.sunriseAt),
        }),
      };
    case 'afterDescent':
      return {
        tone: 'warning',
        title: t('plan.warnings.afterDescent.title'),
        message: t('plan.warnings.afterDescent.message', {
          finish: formatTime(warning.finishAt),
          descent: formatTime(warning.plannedDescentAt),
        }),
      };
    case 'untracedLegs':
      return {
        title: t('plan.warnings.untracedLegs.title', { count: warning.legCount }),
        message: t('plan.warnings.untracedLegs.message'),
      };
    case 'missingElevations':
      return {
        title: t('plan.warnings.missingElevations.title'),
        message: t('plan.warnings.missingElevations.message'),
      };
  }
}

export function PlanWarnings({ route, dates }: { route: Route; dates: PlanDates }) {
  const { t } = useTranslation();
  return listPlanWarnings(route, dates).map((warning) => (
    <Banner key={warning.type} {...describeWarning(warning, dates.startAt, t)} />
  ));
}
