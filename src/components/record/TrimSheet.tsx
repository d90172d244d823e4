import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import { findWalkingRange } from '../../domain/record/findWalkingRange';
import { moveRangeEnd, type TimeRange } from '../../domain/record/tripRecord';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';
import { TimeSlider } from './TimeSlider';

const RANGE_ENDS = [
  { end: 'startedAt', labelKey: 'record.detail.start' },
  { end: 'endedAt', labelKey: 'record.detail.finish' },
] as const;

interface TrimSheetProps {
  isOpen: boolean;
  preview: ReactNode;
  track: TrackPoint[];
  wholeRange: TimeRange;
  range: TimeRange;
  onChange(range: TimeRange): void;
  onClose(): void;
}

export function TrimSheet(props: TrimSheetProps) {
  const { preview, track, wholeRange, range, onChange, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={t('record.trim.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="caption" tone="secondary">
        {t('record.trim.message')}
      </AppText>
      {preview}
      {RANGE_ENDS.map(({ end, labelKey }) => (
        <TimeSlider
          key={end}
          label={t(labelKey)}
          bounds={wholeRange}
          value={range[end]}
          keptSide={end === 'startedAt' ? 'after' : 'before'}
          onChange={(at) => onChange(moveRangeEnd(range, end, at, wholeRange))}
        />
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('record.trim.cutVehicle')}
          onPress={() => onChange(findWalkingRange(track, wholeRange))}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('record.trim.keepAll')}
          onPress={() => onChange(wholeRange)}
        />
      </ButtonRow>
    </Sheet>
  );
}
