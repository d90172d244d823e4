import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { useState, type FormEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import type { Instant } from '../../../src/domain/time/instant';
import { JAPAN_TIME_ZONE } from '../../../src/domain/time/japanTime';
import type { DateTimePickerProps } from '../../../src/services/dateTimePicker';

function formatInputValue(instant: Instant): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(JAPAN_TIME_ZONE) });
}

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { title, initialValue, minimum, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const [inputValue, setInputValue] = useState(formatInputValue(initialValue));

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(Date.parse(inputValue + JAPAN_TIME_ZONE));
  }

  return (
    <Modal transparent onRequestClose={onCancel} aria-label={title}>
      <div className="system-backdrop">
        <form className="system-dialog" onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              type="datetime-local"
              data-testid="date-time-picker"
              required
              min={minimum === undefined ? undefined : formatInputValue(minimum)}
              value={inputValue}
              onChange={(event) => setInputValue(event.target.value)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            {t('common.cancel')}
          </button>
          <button type="submit" data-testid="date-time-picker-confirm">
            {t('common.done')}
          </button>
        </form>
      </div>
    </Modal>
  );
}
