import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { formatError } from '../../i18n/formatError';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { PlanPickerSheet } from './PlanPickerSheet';

interface ChangeRouteSheetProps {
  hasRoute: boolean;
  onChanged(): void;
  onClose(): void;
}

export function ChangeRouteSheet({ hasRoute, onChanged, onClose }: ChangeRouteSheetProps) {
  const { t } = useTranslation();
  const { climb, plans } = useRuntime();
  const change = useMutation({
    async mutationFn(planId: string | null) {
      if (planId === null) return climb.changeRoute(null);
      const plan = await plans.getPlan(planId);
      if (!plan) throw new Error(`No plan has the id ${planId}`);
      return climb.changeRoute(plan.route, plan.title);
    },
    onSuccess() {
      onClose();
      onChanged();
      showToast(t('climb.changeRoute.changed'));
    },
  });

  const footer = (
    <>
      {change.error && <FieldError message={formatError(change.error)} />}
      {hasRoute && (
        <Button
          variant="secondary"
          label={t('climb.changeRoute.none')}
          onPress={() => change.mutate(null)}
        />
      )}
    </>
  );
  return (
    <PlanPickerSheet
      title={t(hasRoute ? 'climb.details.changeRoute' : 'climb.details.chooseRoute')}
      message={t('climb.changeRoute.message')}
      footer={footer}
      onSelect={change.mutate}
      onClose={onClose}
    />
  );
}
