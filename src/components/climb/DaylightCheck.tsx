import { useRouter } from 'expo-router';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';

import { startNavigation } from '../../domain/navigation/navigationState';
import { getNavigationStatus } from '../../domain/navigation/navigationStatus';
import type { Plan } from '../../domain/plan/plan';
import type { Instant } from '../../domain/time/instant';
import { formatTimeFromNow } from '../../i18n/formatTime';
import { CheckRow } from './CheckRow';

/** Checks the first day's stage for a start at `now`, whatever the plan's own start time is. */
export function DaylightCheck({ plan, now }: { plan: Plan; now: Instant }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { guidance } = getNavigationStatus(plan.route, startNavigation(now), now);
  if (!guidance?.daylight) return null;

  const { daylight, destination, finishEta, lateFinishEta } = guidance;
  const titleKey = destination.isOvernightStop ? 'firstDayFinish' : 'finish';
  const review = {
    label: t('climb.checks.daylight.review'),
    onPress: () => router.navigate(`/plan/${plan.id}`),
  };
  return (
    <CheckRow
      icon={SunHorizonIcon}
      title={t(`climb.checks.daylight.${titleKey}`, { time: formatTimeFromNow(finishEta, now) })}
      subtitle={t(`climb.checks.daylight.${daylight.level}`, {
        sunset: formatTimeFromNow(daylight.sunsetAt, now),
        late: formatTimeFromNow(lateFinishEta, now),
      })}
      fix={daylight.level === 'ample' ? undefined : review}
    />
  );
}
