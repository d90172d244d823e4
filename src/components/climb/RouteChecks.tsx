import { useRouter } from 'expo-router';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { useTranslation } from 'react-i18next';

import { countLongUntracedLegs } from '../../domain/climb/untracedLegs';
import type { Plan } from '../../domain/plan/plan';
import { hasMissingElevations } from '../../domain/route/routeElevations';
import { CheckRow } from './CheckRow';
import { MapCheck } from './MapCheck';

export function RouteChecks({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openRouteEditor = () => router.push(`/plan/route/${plan.id}`);

  if (plan.route.routePoints.length < 2) {
    return (
      <CheckRow
        icon={PathIcon}
        title={t('climb.checks.route.missing')}
        subtitle={t('climb.checks.route.missingDetail')}
        fix={{ label: t('common.edit'), onPress: openRouteEditor }}
      />
    );
  }

  const untracedLegCount = countLongUntracedLegs(plan.route);
  return (
    <>
      <MapCheck plan={plan} />
      {untracedLegCount > 0 && (
        <CheckRow
          icon={PathIcon}
          title={t('climb.checks.route.untraced', { count: untracedLegCount })}
          subtitle={t('climb.checks.route.untracedDetail')}
          fix={{ label: t('climb.checks.route.trace'), onPress: openRouteEditor }}
        />
      )}
      {hasMissingElevations(plan.route) && (
        <CheckRow
          icon={MountainsIcon}
          title={t('climb.checks.route.elevations')}
          subtitle={t('climb.checks.route.elevationsDetail')}
          fix={{ label: t('common.edit'), onPress: openRouteEditor }}
        />
      )}
    </>
  );
}
