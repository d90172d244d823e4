import type { Language } from '../common/language';

export interface PageOptions {
  language: Language;
  publicUrl: string;
}

/** Links keep the page's language. Empty parameters are left out. */
export function createLink(
  path: string,
  language: Language,
  parameters: Record<string, string> = {},
): string {
  const entries = Object.entries({ ...parameters, lang: language }).filter(([, value]) => value);
  return `${path}?${new URLSearchParams(entries)}`;
}
