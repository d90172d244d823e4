import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { Language } from './language';

interface DocumentOptions {
  language: Language;
  title: string;
  /** The name of a file in web/entries, without its extension. */
  bundleName: string;
  hasScript?: boolean;
  head?: ComponentChildren;
  body: ComponentChildren;
  /** Given to the script as JSON in the `data-page` attribute of the element `#root`. */
  data?: unknown;
}

/** Renders a whole HTML page on the server. */
export function renderDocument(options: DocumentOptions): string {
  const { language, title, bundleName, hasScript, head, body, data } = options;
  const html = renderToString(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#0D1110" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href="/assets/favicon.svg" />
        <link rel="stylesheet" href={`/assets/${bundleName}.css`} />
        {hasScript && <script defer src={`/assets/${bundleName}.js`} />}
        {head}
      </head>
      <body>
        <div id="root" data-page={JSON.stringify(data)}>
          {body}
        </div>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
