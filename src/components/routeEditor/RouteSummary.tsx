import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Plan } from '../../domain/plan/plan';
import { listPlanWarnings } from '../../domain/plan/planWarnings';
import type { Route } from '../../domain/route/route';
import { getElevationProfile } from '../../domain/route/routeProfile';
import { Badge } from '../common/Badge';
import { ElevationProfile } from '../common/ElevationProfile';
import { RouteStats } from '../plan/RouteStats';

const PROFILE_HEIGHT = 84;

/** The totals, the profile, and whatever makes the finish too late. */
export function RouteSummary({ route, plan }: { route: Route; plan: Plan }) {
  const { t } = useTranslation();
  const profile = getElevationProfile(route);
  // Warnings use the stored route, because saving a route can also move the descent time.
  const lateWarnings = listPlanWarnings(plan.route, plan).flatMap(({ type }) =>
    type === 'afterSunset' || type === 'afterDescent' ? [type] : [],
  );

  return (
    <View style={styles.summary}>
      <RouteStats route={route} />
      {lateWarnings.length > 0 && (
        <View aria-live="polite" style={styles.warnings}>
          {lateWarnings.map((type) => (
            <Badge
              key={type}
              tone="warning"
              icon={WarningIcon}
              label={t(`plan.warnings.${type}.title`)}
            />
          ))}
        </View>
      )}
      {profile.length > 1 && <ElevationProfile points={profile} height={PROFILE_HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.md },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
