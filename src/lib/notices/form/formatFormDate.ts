import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';

import type { Instant } from '../../../domain/time/instant';
import { JAPAN_TIME_ZONE } from '../../../domain/time/japanTime';

/** The form is for the police, so it is Japanese in every app language. */
export function formatFormDate(instant: Instant, pattern: string): string {
  return format(instant, pattern, { in: tz(JAPAN_TIME_ZONE), locale: ja });
}
