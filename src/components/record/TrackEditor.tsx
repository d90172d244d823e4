import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import { extendRange } from '../../domain/record/recordTrack';
import type { Attachments } from '../../domain/record/recordView';
import type { TripRecord } from '../../domain/record/tripRecord';
import { MINUTE_MS } from '../../domain/time/instant';
import { useKeptTrack } from '../../hooks/records/useKeptTrack';
import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatDuration } from '../../i18n/formatTime';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { KeptTrackPreview } from './KeptTrackPreview';
import { TrimSheet } from './TrimSheet';

interface TrackEditorProps {
  form: RecordForm;
  record: TripRecord;
  track: TrackPoint[];
  attachments: Attachments | undefined;
}

export function TrackEditor({ form, record, track, attachments }: TrackEditorProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'range' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preview = <KeptTrackPreview {...useKeptTrack(record, track, field.value)} />;
  const wholeRange = useMemo(
    () =>
      extendRange(record, [
        ...track.map((point) => point.t),
        ...(attachments?.media.map((item) => item.takenAt) ?? []),
        ...(attachments?.notes.map((note) => note.at) ?? []),
      ]),
    [record, track, attachments],
  );

  const formatCut = (key: 'startCut' | 'endCut', durationMs: number) =>
    durationMs > 0 &&
    t(`record.trim.${key}`, { duration: formatDuration(Math.ceil(durationMs / MINUTE_MS)) });
  const cutSummary = joinDetails(
    formatCut('startCut', field.value.startedAt - wholeRange.startedAt),
    formatCut('endCut', wholeRange.endedAt - field.value.endedAt),
  );

  return (
    <>
      {preview}
      {wholeRange.endedAt - wholeRange.startedAt > MINUTE_MS && (
        <ListGroup>
          <ListRow
            icon={ScissorsIcon}
            tone={cutSummary ? 'primary' : 'secondary'}
            title={t('record.trim.title')}
            subtitle={cutSummary || t('record.trim.whole')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
      )}
      <TrimSheet
        isOpen={isSheetOpen}
        preview={preview}
        track={track}
        wholeRange={wholeRange}
        range={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
