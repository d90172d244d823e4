import { useRouter } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';

import {
  getDefaultDescentAt,
  moveDatesToTomorrow,
  type PlanDates,
} from '../../domain/plan/defaultDates';
import type { FilingRequirement } from '../../domain/plan/filingRequirements';
import type { Plan } from '../../domain/plan/plan';
import { useRuntime } from '../../hooks/useRuntime';
import { formatDateTime } from '../../i18n/formatTime';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface FilingRequirementsSheetProps {
  plan: Plan;
  /** The sheet is open while there are any. */
  requirements: FilingRequirement[];
  onClose(): void;
}

/** Names everything that keeps a plan from being filed. Pressing a row fixes it. */
export function FilingRequirementsSheet({
  plan,
  requirements,
  onClose,
}: FilingRequirementsSheetProps) {
  const { t } = useTranslation();
  const { services, plans } = useRuntime();
  const router = useRouter();

  function saveDates(dates: PlanDates): void {
    const message = t('notice.requirements.descentChanged', {
      time: formatDateTime(dates.plannedDescentAt),
    });
    plans.saveFields(plan.id, dates).then(() => showToast(message), showErrorToast);
  }

  const fixes: Record<FilingRequirement, { icon: Icon; apply(): void }> = {
    routePoint: { icon: PathIcon, apply: () => router.push(`/plan/route/${plan.id}`) },
    startBeforeDescent: {
      icon: CalendarXIcon,
      apply: () =>
        saveDates({
          startAt: plan.startAt,
          plannedDescentAt: getDefaultDescentAt(plan.route, plan.startAt),
        }),
    },
    futureDescent: {
      icon: CalendarXIcon,
      apply: () => saveDates(moveDatesToTomorrow(plan, services.clock.now())),
    },
    member: { icon: UsersIcon, apply: () => router.push(`/plan/party/${plan.id}`) },
    linkedAccount: { icon: LinkBreakIcon, apply: () => router.push('/settings/notice-account') },
  };

  return (
    <Sheet
      isOpen={requirements.length > 0}
      title={t('notice.requirements.title')}
      onClose={onClose}
    >
      <AppText tone="secondary">{t('notice.requirements.message')}</AppText>
      <ListGroup>
        {requirements.map((requirement) => (
          <ListRow
            key={requirement}
            icon={fixes[requirement].icon}
            tone="warning"
            title={t(`notice.requirements.${requirement}.title`)}
            subtitle={t(`notice.requirements.${requirement}.fix`)}
            onPress={() => {
              onClose();
              fixes[requirement].apply();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
