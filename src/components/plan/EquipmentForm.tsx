import { zodResolver } from '@hookform/resolvers/zod';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PLAN_NOTE_LENGTH, type Plan } from '../../domain/plan/plan';
import { useLastPlanWith } from '../../hooks/plans/useLastPlanWith';
import { equipmentFormSchema } from '../../lib/plans/planFormSchemas';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { PlanFormScreen } from './PlanFormScreen';

export function EquipmentForm({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues: { gear: plan.gear, escapeNote: plan.escapeNote },
  });
  const { control } = form;
  const lastPlan = useLastPlanWith('gear', plan.id);
  const isGearEmpty = useWatch({ control, name: 'gear' }) === '';

  return (
    <PlanFormScreen title={t('plan.equipment.screenTitle')} planId={plan.id} form={form}>
      <FormTextField
        multiline
        control={control}
        name="gear"
        label={t('plan.equipment.gear')}
        placeholder={t('plan.equipment.gearPlaceholder')}
        hint={t('plan.equipment.gearHint')}
        characterLimit={MAX_PLAN_NOTE_LENGTH}
      />
      {lastPlan && isGearEmpty && (
        <ListGroup>
          <ListRow
            icon={ClockCounterClockwiseIcon}
            tone="primary"
            title={t('plan.equipment.reuse')}
            subtitle={lastPlan.gear}
            subtitleLineCount={2}
            hasChevron={false}
            onPress={() => form.setValue('gear', lastPlan.gear, { shouldDirty: true })}
          />
        </ListGroup>
      )}
      <FormTextField
        multiline
        control={control}
        name="escapeNote"
        label={t('plan.equipment.escapeNote')}
        hint={t('plan.equipment.escapeHint')}
        characterLimit={MAX_PLAN_NOTE_LENGTH}
      />
    </PlanFormScreen>
  );
}
