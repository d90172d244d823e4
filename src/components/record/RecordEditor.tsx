import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import {
  MAX_RECORD_BODY_LENGTH,
  MAX_RECORD_TITLE_LENGTH,
  type TripRecord,
} from '../../domain/record/tripRecord';
import { useAttachments } from '../../hooks/records/useAttachments';
import { useRecordEditor } from '../../hooks/records/useRecordEditor';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { DescentReportBanner } from '../notice/DescentReportBanner';
import { AttachmentEditor } from './AttachmentEditor';
import { DeleteRecordSheet } from './DeleteRecordSheet';
import { TrackEditor } from './TrackEditor';
import { UploadStatus } from './UploadStatus';
import { VisibilityField } from './VisibilityField';

export function RecordEditor({ record, track }: { record: TripRecord; track: TrackPoint[] }) {
  const { t } = useTranslation();
  const { form, hasChanges, saveRecord, saveDraft, publish } = useRecordEditor(record);
  const attachments = useAttachments(record.id);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isDraft = record.state === 'draft';

  const publishButton = (
    <Button
      label={t(isDraft ? 'record.editor.publish' : 'record.editor.saveChanges')}
      isLoading={form.formState.isSubmitting}
      onPress={publish}
    />
  );
  return (
    <Screen
      title={t('record.editor.heading')}
      action={isDraft && <Button variant="link" label={t('common.save')} onPress={saveDraft} />}
      footer={publishButton}
    >
      {/* Finishing a climb opens this screen, over the tabs that otherwise show the banner. */}
      <DescentReportBanner />
      <TrackEditor form={form} record={record} track={track} attachments={attachments.data} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('record.editor.title')}
        characterLimit={MAX_RECORD_TITLE_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="body"
        multiline
        label={t('record.editor.body')}
        placeholder={t('record.editor.bodyPlaceholder')}
        characterLimit={MAX_RECORD_BODY_LENGTH}
      />
      <VisibilityField form={form} />
      <UploadStatus recordId={record.id} />
      <QueryState query={attachments} skeletonHeights={[116]}>
        {(data) => <AttachmentEditor form={form} recordId={record.id} attachments={data} />}
      </QueryState>
      <Button
        variant="dangerText"
        icon={TrashIcon}
        label={t('record.detail.delete')}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      <DeleteRecordSheet
        recordId={record.id}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
      <UnsavedChangesGuard hasChanges={hasChanges && !isDeleteSheetOpen} onSave={saveRecord} />
    </Screen>
  );
}
