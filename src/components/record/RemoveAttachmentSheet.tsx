import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MediaKind } from '../../domain/record/attachment';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmSheet } from '../common/ConfirmSheet';

export interface AttachmentKey {
  id: string;
  kind: MediaKind | 'note';
}

interface RemoveAttachmentSheetProps {
  attachment: AttachmentKey;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveAttachmentSheet(props: RemoveAttachmentSheetProps) {
  const { id, kind } = props.attachment;
  const { t } = useTranslation();
  const { records } = useRuntime();
  const removal = useMutation({
    mutationFn: () => (kind === 'note' ? records.removeNote(id) : records.removeMedia(id)),
    onSuccess() {
      props.onRemoved();
      props.onClose();
    },
  });
  return (
    <ConfirmSheet
      isOpen
      title={t(`record.editor.removeTitle.${kind}`)}
      message={t('record.editor.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}
      onClose={props.onClose}
    />
  );
}
