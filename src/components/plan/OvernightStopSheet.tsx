import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useTranslation } from 'react-i18next';

import type { Route, RoutePoint } from '../../domain/route/route';
import { setOvernightStop } from '../../domain/route/routePoint';
import { useRuntime } from '../../hooks/useRuntime';
import { formatRoutePointName } from '../../i18n/formatName';
import { showErrorToast } from '../../lib/toast/showToast';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

interface OvernightStopSheetProps {
  planId: string;
  /** The sheet is closed while this is null. */
  point: RoutePoint | null;
  onClose(): void;
}

export function canStayOvernight(route: Route, { seq }: RoutePoint): boolean {
  return seq > 0 && seq < route.routePoints.length - 1;
}

export function OvernightStopSheet({ planId, point, onClose }: OvernightStopSheetProps) {
  const { t } = useTranslation();
  const { plans } = useRuntime();

  function createToggleAction({ seq, isOvernightStop }: RoutePoint): SheetAction {
    const onPress = () =>
      plans
        .updateRoute(planId, (route) => setOvernightStop(route, seq, !isOvernightStop))
        .catch(showErrorToast);
    return isOvernightStop
      ? { icon: SunIcon, label: t('plan.itinerary.unmarkOvernight'), onPress }
      : {
          icon: MoonIcon,
          label: t('plan.itinerary.markOvernight'),
          subtitle: t('plan.itinerary.markOvernightHint'),
          onPress,
        };
  }

  return (
    <ActionSheet
      isOpen={point !== null}
      title={point ? formatRoutePointName(point) : ''}
      actions={point ? [createToggleAction(point)] : []}
      onClose={onClose}
    />
  );
}
