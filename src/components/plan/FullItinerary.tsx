import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import type { RoutePoint } from '../../domain/route/route';
import { getRouteSchedule } from '../../domain/route/routeSchedule';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ItineraryRow } from './ItineraryRow';
import { canStayOvernight, OvernightStopSheet } from './OvernightStopSheet';

export function FullItinerary({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { route, startAt } = plan;
  const [selectedPoint, setSelectedPoint] = useState<RoutePoint | null>(null);
  const schedule = useMemo(() => getRouteSchedule(route, startAt), [route, startAt]);

  return (
    <Screen title={t('plan.itinerary.title')} isScrollable={false}>
      <AppText variant="caption" tone="muted">
        {t('plan.itinerary.hint')}
      </AppText>
      <FlashList
        data={route.routePoints}
        keyExtractor={(point) => String(point.seq)}
        renderItem={({ item }) => (
          <ItineraryRow
            route={route}
            schedule={schedule}
            point={item}
            onPress={canStayOvernight(route, item) ? () => setSelectedPoint(item) : undefined}
          />
        )}
      />
      <OvernightStopSheet
        planId={plan.id}
        point={selectedPoint}
        onClose={() => setSelectedPoint(null)}
      />
    </Screen>
  );
}
