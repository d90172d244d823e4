import type { Language } from '../common/language';
import { createLink } from './pageOptions';

const OTHER_LANGUAGES = {
  en: { code: 'ja', label: '日本語' },
  ja: { code: 'en', label: 'English' },
} as const;

/** Links to the current page in the other language. */
export function LanguageLink({ language, query = '' }: { language: Language; query?: string }) {
  const { code, label } = OTHER_LANGUAGES[language];
  return (
    <a class="text-button" href={createLink('', code, { q: query })} lang={code} hreflang={code}>
      {label}
    </a>
  );
}
