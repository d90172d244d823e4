import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripRecord } from '../../domain/record/tripRecord';
import { recordFormSchema, type RecordFormValues } from '../../lib/records/recordForm';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useRuntime } from '../useRuntime';
import { useHasUnsavedEdit } from './useHasUnsavedEdit';

type PublishOutcome = 'published' | 'saved' | 'queued' | 'needsSignIn';

function getFormValues(record: TripRecord): RecordFormValues {
  const { title, body, visibility, coverMediaId, captions, startedAt, endedAt } = record;
  return { title, body, visibility, coverMediaId, captions, range: { startedAt, endedAt } };
}

export function useRecordEditor(record: TripRecord) {
  const { t } = useTranslation();
  const { records, services, session } = useRuntime();
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const [outcome, setOutcome] = useState<PublishOutcome | null>(null);
  const form = useForm({
    resolver: zodResolver(recordFormSchema),
    defaultValues: getFormValues(record),
  });
  const hasUnsavedEdit = useHasUnsavedEdit(form);

  // Another phone can make the record private while it is open here, and a save must not undo that.
  useEffect(() => {
    if (record.visibility === form.formState.defaultValues?.visibility) return;
    form.resetField('visibility', { defaultValue: record.visibility });
  }, [form, record.visibility]);

  // In an effect, so that the unsaved-changes guard is off before the screen is removed.
  useEffect(() => {
    if (outcome === null) return;
    router.dismissTo(`/record/${record.id}`);
    if (outcome === 'needsSignIn') router.push('/sign-in');
  }, [outcome, router, record.id]);

  /** Resolves to false, with the errors beside their fields, when the input is invalid. */
  async function saveRecord(state = record.state): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (edit) => {
      const submittedValues = form.getValues();
      await records.saveRecord(record.id, edit, state);
      form.reset(submittedValues);
      isSaved = true;
    })();
    return isSaved;
  }

  function saveDraft(): void {
    saveRecord().then(
      (isSaved) => isSaved && showToast(t('record.editor.draftSaved')),
      showErrorToast,
    );
  }

  function getPublishOutcome(): PublishOutcome {
    if (!services.connectivity.isOnline()) return 'queued';
    if (session.store.getState().status === 'expired') return 'needsSignIn';
    return record.state === 'draft' ? 'published' : 'saved';
  }

  async function publishAndLeave(): Promise<void> {
    if (!(await saveRecord('published'))) return;
    const publishOutcome = getPublishOutcome();
    showToast(t(`record.editor.${publishOutcome}`));
    setOutcome(publishOutcome);
  }

  async function publishWithAccount(): Promise<void> {
    const isValid = await form.trigger(undefined, { shouldFocus: true });
    if (isValid) requireSignIn(() => void publishAndLeave().catch(showErrorToast));
  }

  return {
    form,
    hasChanges: hasUnsavedEdit && outcome === null,
    saveRecord,
    saveDraft,
    publish: () => void publishWithAccount().catch(showErrorToast),
  };
}

export type RecordForm = ReturnType<typeof useRecordEditor>['form'];
