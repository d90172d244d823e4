import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { PlanDates } from '../../domain/plan/defaultDates';
import type { Plan } from '../../domain/plan/plan';
import { outlineFormSchema } from '../../lib/plans/planFormSchemas';
import { runInBackground } from '../../lib/runtime/runInBackground';
import { showErrorToast } from '../../lib/toast/showToast';
import { useRuntime } from '../useRuntime';

export type PlanEditor = ReturnType<typeof usePlanEditor>;

/** The plan screen's form: title and dates. Every action saves it first, so none loses input. */
export function usePlanEditor(plan: Plan) {
  const { plans } = useRuntime();
  const router = useRouter();
  const form = useForm({
    resolver: zodResolver(outlineFormSchema),
    values: { title: plan.title, startAt: plan.startAt, plannedDescentAt: plan.plannedDescentAt },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const { isDirty } = formState;
  const [startAt, plannedDescentAt] = useWatch({ control, name: ['startAt', 'plannedDescentAt'] });

  useEffect(() => {
    runInBackground('Activating the plan', plans.activatePlan(plan.id));
    return () => runInBackground('Deleting a blank plan', plans.deleteIfBlank(plan.id));
  }, [plans, plan.id]);

  function setDates(dates: PlanDates): void {
    form.setValue('startAt', dates.startAt, { shouldDirty: true });
    form.setValue('plannedDescentAt', dates.plannedDescentAt, { shouldDirty: true });
  }

  /** Resolves to the saved plan, or to null when the input is invalid. */
  async function save(): Promise<Plan | null> {
    if (isDirty) {
      if (!(await form.trigger(undefined, { shouldFocus: true }))) return null;
      const fields = outlineFormSchema.parse(form.getValues());
      await plans.saveFields(plan.id, fields);
      form.reset(fields, { keepDirtyValues: false });
    }
    // `plan` can still lack what another screen saved a moment ago.
    return plans.getPlan(plan.id);
  }

  function saveThen(action: (savedPlan: Plan) => unknown): void {
    save()
      .then((savedPlan) => savedPlan && action(savedPlan))
      .catch(showErrorToast);
  }

  return {
    control,
    isDirty,
    dates: { startAt, plannedDescentAt },
    setDates,
    save,
    saveThen,
    openScreen: (href: Href) => saveThen(() => router.push(href)),
  };
}
