import { useCallback, useSyncExternalStore } from 'react';
import type { DeepPartial, UseFormReturn } from 'react-hook-form';

import type { RecordEdit, RecordFormValues } from '../../lib/records/recordForm';

function serializeValues({ captions = {}, ...values }: DeepPartial<RecordFormValues>): string {
  const { title, body, visibility, coverMediaId, range } = values;
  const filledCaptions = Object.entries(captions)
    .filter(([, text]) => text)
    .sort();
  return JSON.stringify([
    title,
    body,
    visibility,
    coverMediaId,
    range?.startedAt,
    range?.endedAt,
    filledCaptions,
  ]);
}

/** The form's own `isDirty` counts an empty caption as an edit, because it has no default value. */
export function useHasUnsavedEdit(
  form: UseFormReturn<RecordFormValues, unknown, RecordEdit>,
): boolean {
  const subscribe = useCallback(
    (callback: () => void) => form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  return useSyncExternalStore(
    subscribe,
    () => serializeValues(form.getValues()) !== serializeValues(form.formState.defaultValues ?? {}),
  );
}
