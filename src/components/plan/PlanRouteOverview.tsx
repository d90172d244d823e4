import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import type { Route } from '../../domain/route/route';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { TrailMap } from '../map/TrailMap';
import { RouteStats } from './RouteStats';

const MAP_HEIGHT = 220;

/** The route's map and totals, or an invitation to draw one. */
export function PlanRouteOverview({ route, onEdit }: { route: Route; onEdit(): void }) {
  const { t } = useTranslation();
  if (route.routePoints.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <MapTrifoldIcon size={iconSizes.xl} color={colors.textSecondary} />
        <AppText variant="caption" tone="secondary" align="center">
          {t('plan.editor.drawRouteMessage')}
        </AppText>
        <Button
          isCompact
          icon={PencilSimpleIcon}
          label={t('plan.editor.drawRoute')}
          onPress={onEdit}
        />
      </Card>
    );
  }

  return (
    <>
      <TrailMap
        route={route}
        isInteractive={false}
        style={styles.map}
        controls={
          <Chip icon={PencilSimpleIcon} label={t('plan.editor.editRoute')} onPress={onEdit} />
        }
      />
      <RouteStats route={route} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.lg },
  emptyCard: { alignItems: 'center', paddingVertical: spacing.xl, borderStyle: 'dashed' },
});
