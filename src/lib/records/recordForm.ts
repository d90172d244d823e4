import { z } from 'zod';

import { MAX_CAPTION_LENGTH, MAX_NOTE_LENGTH } from '../../domain/record/attachment';
import { MAX_RECORD_BODY_LENGTH, MAX_RECORD_TITLE_LENGTH } from '../../domain/record/tripRecord';
import { formatInteger } from '../../i18n/formatQuantity';
import { i18n } from '../../i18n/i18n';

function createTextSchema(maxLength: number) {
  const error = () => i18n.t('record.editor.tooLong', { limit: formatInteger(maxLength) });
  return z.string().trim().max(maxLength, { error });
}

export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH);

export const recordFormSchema = z.object({
  title: createTextSchema(MAX_RECORD_TITLE_LENGTH).min(1, {
    error: () => i18n.t('record.editor.titleRequired'),
  }),
  body: createTextSchema(MAX_RECORD_BODY_LENGTH),
  visibility: z.enum(['private', 'public']),
  coverMediaId: z.string().nullable(),
  captions: z.record(z.string(), createTextSchema(MAX_CAPTION_LENGTH).default('')),
  range: z.object({ startedAt: z.number(), endedAt: z.number() }),
});

export type RecordFormValues = z.input<typeof recordFormSchema>;

export type RecordEdit = z.output<typeof recordFormSchema>;
