import type { ShareSnapshot } from '../../src/modules/share/shareSchemas';
import type { Language } from '../common/language';
import { renderDocument } from '../common/renderDocument';
import { createWording } from './createWording';
import { en } from './text/en';
import { ja } from './text/ja';
import { WatcherPage } from './WatcherPage';

const RELOAD_INTERVAL_S = 60;

/** Each language has its own bundle, so that a watcher downloads the text of only one. */
const BUNDLES = {
  en: { text: en, bundleName: 'watcherEn' },
  ja: { text: ja, bundleName: 'watcherJa' },
};

export function renderWatcherDocument(snapshot: ShareSnapshot, language: Language): string {
  const { text, bundleName } = BUNDLES[language];
  const wording = createWording(text, Date.parse(snapshot.serverTime));
  return renderDocument({
    language,
    // A chat app keeps the title as the link's preview, long after the status has changed.
    title: 'Shirube',
    bundleName,
    hasScript: true,
    head: (
      <>
        <meta name="robots" content="noindex, nofollow" />
        <noscript>
          <meta http-equiv="refresh" content={String(RELOAD_INTERVAL_S)} />
          <link rel="stylesheet" href="/assets/withoutScript.css" />
        </noscript>
      </>
    ),
    body: <WatcherPage climb={snapshot.climb} wording={wording} disconnectedAt={null} />,
    data: snapshot,
  });
}
