import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlanFields } from '../../domain/plan/plan';
import { useGoBack } from '../../hooks/useGoBack';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';

interface PlanFormScreenProps<Values extends FieldValues, Fields> {
  title: string;
  planId: string;
  form: UseFormReturn<Values, unknown, Fields>;
  children: ReactNode;
}

/** A screen that edits some of a plan's fields. Save goes back; going back unsaved asks first. */
export function PlanFormScreen<Values extends FieldValues, Fields extends Partial<PlanFields>>({
  title,
  planId,
  form,
  children,
}: PlanFormScreenProps<Values, Fields>) {
  const { t } = useTranslation();
  const { plans } = useRuntime();
  const { isDirty, isSubmitting } = form.formState;
  const [isLeaving, setIsLeaving] = useState(false);

  // Leaving waits for a render, in which the guard is lifted.
  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isLeaving) leaveScreen();
  }, [isLeaving]);

  async function save(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (fields) => {
      await plans.saveFields(planId, fields);
      isSaved = true;
    })();
    return isSaved;
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={() => save().then(setIsLeaving, showErrorToast)}
        />
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !isLeaving} onSave={save} />
    </Screen>
  );
}
