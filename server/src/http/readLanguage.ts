import type { Request } from 'express';

import { type Language, LANGUAGES } from '../../web/common/language';

/** Returns the language of a web page: the `lang` parameter, or else the browser's preference. */
export function readLanguage(request: Request): Language {
  const findLanguage = (value: unknown) => LANGUAGES.find((language) => language === value);
  return (
    findLanguage(request.query.lang) ?? findLanguage(request.acceptsLanguages(...LANGUAGES)) ?? 'en'
  );
}
