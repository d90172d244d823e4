import { truncateText } from './truncateText';

/** Returns `text`, or its start and an ellipsis, in at most `maxLength` UTF-16 code units. */
export function ellipsizeText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength - 1)}…` : text;
}
