import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Plan } from '../../domain/plan/plan';
import type { RoutePoint } from '../../domain/route/route';
import { getElevationProfile } from '../../domain/route/routeProfile';
import { getRouteSchedule } from '../../domain/route/routeSchedule';
import type { Instant } from '../../domain/time/instant';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ElevationProfile } from '../common/ElevationProfile';
import { SectionLabel } from '../common/SectionLabel';
import { ItineraryRow } from './ItineraryRow';
import { canStayOvernight, OvernightStopSheet } from './OvernightStopSheet';

/** A longer itinerary continues on its own screen, in a virtualised list. */
const MAX_INLINE_POINT_COUNT = 24;

interface PlanItineraryProps {
  plan: Plan;
  /** The start in the form, which can differ from the saved one. */
  startAt: Instant;
  onShowAll(): void;
}

export function PlanItinerary({ plan, startAt, onShowAll }: PlanItineraryProps) {
  const { t } = useTranslation();
  const { route } = plan;
  const [selectedPoint, setSelectedPoint] = useState<RoutePoint | null>(null);
  const schedule = useMemo(() => getRouteSchedule(route, startAt), [route, startAt]);
  const pointCount = route.routePoints.length;
  if (pointCount < 2) return null;

  const profile = getElevationProfile(route);
  return (
    <>
      <SectionLabel>{t('plan.itinerary.title')}</SectionLabel>
      {profile.length > 0 && <ElevationProfile points={profile} />}
      <Card style={styles.card}>
        {route.routePoints.slice(0, MAX_INLINE_POINT_COUNT).map((point) => (
          <ItineraryRow
            key={point.seq}
            route={route}
            schedule={schedule}
            point={point}
            onPress={canStayOvernight(route, point) ? () => setSelectedPoint(point) : undefined}
          />
        ))}
        {pointCount > MAX_INLINE_POINT_COUNT && (
          <Button
            isCompact
            variant="link"
            label={t('plan.itinerary.showAll', { count: pointCount })}
            onPress={onShowAll}
          />
        )}
      </Card>
      <AppText variant="caption" tone="muted">
        {t('plan.itinerary.hint')}
      </AppText>
      <OvernightStopSheet
        planId={plan.id}
        point={selectedPoint}
        onClose={() => setSelectedPoint(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.md } });
