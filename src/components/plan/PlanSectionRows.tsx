import type { Href } from 'expo-router';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';

import { findHighestPlaceId } from '../../domain/plan/findHighestPlaceId';
import type { Plan } from '../../domain/plan/plan';
import { getRouteStages } from '../../domain/route/routeSchedule';
import { joinDetails } from '../../i18n/formatQuantity';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function PlanSectionRows({ plan, onOpen }: { plan: Plan; onOpen(href: Href): void }) {
  const { t } = useTranslation();
  const pointCount = plan.route.routePoints.length;
  const dayCount = getRouteStages(plan.route).length;
  const weatherPlaceId = findHighestPlaceId(plan.route);

  function describeRoute(): string {
    if (pointCount === 0) return t('plan.editor.noPoints');
    return joinDetails(
      t('plan.editor.pointCount', { count: pointCount }),
      dayCount > 1 && t('plan.editor.dayCount', { count: dayCount }),
    );
  }

  function describeParty(): string {
    const [leader, ...others] = plan.members;
    if (!leader) return t('plan.editor.noMembers');
    if (others.length === 0) return leader.name;
    return t('plan.editor.leaderAndOthers', { name: leader.name, count: others.length });
  }

  return (
    <ListGroup>
      <ListRow
        icon={PathIcon}
        tone={pointCount === 0 ? 'warning' : 'secondary'}
        title={t('plan.editor.route')}
        subtitle={describeRoute()}
        onPress={() => onOpen(`/plan/route/${plan.id}`)}
      />
      <ListRow
        icon={UsersIcon}
        tone={plan.members.length === 0 ? 'warning' : 'secondary'}
        title={t('plan.party.title')}
        subtitle={describeParty()}
        onPress={() => onOpen(`/plan/party/${plan.id}`)}
      />
      <ListRow
        icon={BackpackIcon}
        title={t('plan.equipment.title')}
        subtitle={plan.gear || plan.escapeNote || t('plan.editor.noEquipment')}
        subtitleLineCount={1}
        onPress={() => onOpen(`/plan/equipment/${plan.id}`)}
      />
      <ListRow
        icon={CloudSunIcon}
        title={t('plan.editor.weather')}
        subtitle={weatherPlaceId === null ? t('plan.editor.noWeatherPlace') : null}
        onPress={
          weatherPlaceId === null
            ? undefined
            : () => onOpen(`/weather/${weatherPlaceId}?planId=${plan.id}`)
        }
      />
    </ListGroup>
  );
}
