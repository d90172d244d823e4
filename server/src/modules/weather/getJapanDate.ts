import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Returns the date in Japan as YYYY-MM-DD. */
export function getJapanDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd', { in: tz('Asia/Tokyo') });
}
