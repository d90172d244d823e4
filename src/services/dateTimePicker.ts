import type { Instant } from '../domain/time/instant';

/** The picker opens when it mounts, and shows and edits Japan time in every device time zone. */
export interface DateTimePickerProps {
  title: string;
  initialValue: Instant;
  minimum?: Instant;
  onConfirm(value: Instant): void;
  onCancel(): void;
}
