/** Cuts to `maxLength` UTF-16 code units, between code points: the server refuses half of a pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
