import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import { useNow } from '../../hooks/useNow';
import { formatTimeFromNow } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DateTimeField } from '../common/DateTimeField';
import { JapanTimeHint } from '../common/JapanTimeHint';

const STEP_MS = 30 * MINUTE_MS;

interface DescentTimeSheetProps {
  initialValue: Instant;
  /** The descent time of the climb's plan, which saving overwrites; null without a plan. */
  planDescentAt: Instant | null;
  /** A caution above the confirm button. */
  note?: string;
  confirmLabel: string;
  onSave(plannedDescentAt: Instant): Promise<unknown>;
  onClose(): void;
}

/** Asks for a future descent time. Open while it is mounted. */
export function DescentTimeSheet(props: DescentTimeSheetProps) {
  const { initialValue, planDescentAt, note, confirmLabel, onSave, onClose } = props;
  const { t } = useTranslation();
  const now = useNow();
  const [value, setValue] = useState(initialValue);
  const save = useMutation({ mutationFn: () => onSave(value), onSuccess: onClose });
  const isFuture = value > now;
  const differsFromPlan = planDescentAt !== null && planDescentAt !== value;

  return (
    <ConfirmSheet
      isOpen
      title={t('climb.descent.title')}
      message={t('climb.descent.message')}
      confirmLabel={confirmLabel}
      isLoading={save.isPending}
      error={save.error}
      onConfirm={() => isFuture && save.mutate()}
      onClose={onClose}
    >
      <DateTimeField
        label={t('climb.descent.field')}
        value={value}
        minimum={now}
        error={isFuture ? null : t('climb.descent.mustBeFuture')}
        onChange={setValue}
      />
      <JapanTimeHint />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('climb.descent.earlier')}
          isDisabled={value - STEP_MS <= now}
          onPress={() => setValue(value - STEP_MS)}
        />
        <Button
          variant="secondary"
          label={t('climb.descent.later')}
          onPress={() => setValue(value + STEP_MS)}
        />
        {planDescentAt !== null && planDescentAt > now && (
          <Button
            variant="secondary"
            label={t('climb.descent.usePlanTime', { time: formatTimeFromNow(planDescentAt, now) })}
            isDisabled={!differsFromPlan}
            onPress={() => setValue(planDescentAt)}
          />
        )}
      </ButtonRow>
      {planDescentAt !== null && (
        <AppText variant="caption" tone="secondary">
          {t('climb.descent.updatesPlan')}
        </AppText>
      )}
      {note !== undefined && (
        <AppText variant="caption" tone="warning">
          {note}
        </AppText>
      )}
    </ConfirmSheet>
  );
}
