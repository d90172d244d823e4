import { FlashList } from '@shopify/flash-list';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, sizes, spacing } from '../../constants/theme';
import type { Plan } from '../../domain/plan/plan';
import { getRouteLegs } from '../../domain/route/routeLegs';
import { getRouteSchedule } from '../../domain/route/routeSchedule';
import { canReturnSameWay, returnSameWay } from '../../domain/routeEditing/editPoints';
import type { RouteEditor } from '../../hooks/routeEditor/useRouteEditor';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Touchable } from '../common/Touchable';
import { ItineraryRow } from '../plan/ItineraryRow';
import { PlanWarnings } from '../plan/PlanWarnings';
import { RouteSummary } from './RouteSummary';

/** The panel's height as a multiple of the map's. */
const COLLAPSED_FLEX = 0.85;
const EXPANDED_FLEX = 3;

function RouteActions({ editor }: { editor: RouteEditor }) {
  const { t } = useTranslation();
  const { route } = editor;
  const untracedLegCount = getRouteLegs(route).filter((leg) => leg.hasUntracedSegment).length;
  if (untracedLegCount === 0 && !canReturnSameWay(route)) return null;

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {canReturnSameWay(route) && (
          <Button
            variant="secondary"
            isCompact
            label={t('routeEditor.returnSameWay')}
            onPress={() => editor.edit(returnSameWay)}
          />
        )}
        {untracedLegCount > 0 && (
          <Button
            isCompact
            label={t('routeEditor.trace.start', { count: untracedLegCount })}
            onPress={() => editor.startTracing(route)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

/** The route's figures and points, under the map. It keeps its height while points are added. */
export function RoutePanel({ editor, plan }: { editor: RouteEditor; plan: Plan }) {
  const { t } = useTranslation();
  const { route } = editor;
  const [isExpanded, setIsExpanded] = useState(false);
  const schedule = useMemo(() => getRouteSchedule(route, plan.startAt), [route, plan.startAt]);
  const pointCount = route.routePoints.length;
  const ToggleIcon = isExpanded ? CaretDownIcon : CaretUpIcon;

  const advice = (
    <View style={styles.advice}>
      <AppText role="heading" variant="heading">
        {t(pointCount === 0 ? 'routeEditor.firstPointTitle' : 'routeEditor.nextPointTitle')}
      </AppText>
      <AppText tone="secondary">{t('routeEditor.pointAdvice')}</AppText>
    </View>
  );

  return (
    <View style={{ flex: isExpanded ? EXPANDED_FLEX : COLLAPSED_FLEX }}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label">{t('routeEditor.pointCount', { count: pointCount })}</AppText>
        <ToggleIcon size={iconSizes.md} color={colors.textSecondary} />
      </Touchable>
      <FlashList
        data={route.routePoints}
        keyExtractor={(point) => String(point.seq)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={pointCount < 2 ? advice : <RouteSummary route={route} plan={plan} />}
        ListFooterComponent={
          <View style={styles.warnings}>
            <PlanWarnings route={plan.route} dates={plan} />
          </View>
        }
        renderItem={({ item }) => (
          <ItineraryRow
            route={route}
            schedule={schedule}
            point={item}
            onPress={() => editor.pressRoutePoint(item)}
          />
        )}
      />
      <RouteActions editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.page,
  },
  list: { paddingHorizontal: spacing.page },
  advice: { gap: spacing.xs, paddingBottom: spacing.lg },
  warnings: { gap: spacing.sm, paddingVertical: spacing.sm },
  actions: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
