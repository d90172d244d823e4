import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { isDeviceInJapanTime } from '../../i18n/formatTime';
import { AppText } from './AppText';

/** Renders only on a device whose clock is in another time zone. */
export function JapanTimeHint() {
  const { t } = useTranslation();
  if (isDeviceInJapanTime(useRuntime().services.clock.now())) return null;
  return (
    <AppText variant="caption" tone="muted">
      {t('common.time.japanTimeHint')}
    </AppText>
  );
}
