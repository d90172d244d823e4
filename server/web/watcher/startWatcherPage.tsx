import { hydrate, render } from 'preact';

import type { ShareSnapshot } from '../../src/modules/share/shareSchemas';
import { createTrailMap } from '../common/createTrailMap';
import { readPageData } from '../common/readPageData';
import { MapFactoryContext } from './ClimbMap';
import { connectToEvents } from './connectToEvents';
import { createWording } from './createWording';
import type { WatcherText } from './text/en';
import { WatcherPage } from './WatcherPage';
import { getWatcherStatus } from './watcherStatus';

const RENDER_INTERVAL_MS = 5000;

/** Takes over the page that the server rendered, and keeps it up to date. */
export function startWatcherPage(text: WatcherText): void {
  const { root, data: snapshot } = readPageData<ShareSnapshot>();
  let climb = snapshot.climb;
  let lastEventAt = Date.parse(snapshot.serverTime);
  // The watcher's own clock may be wrong, so it only measures the time since the last event.
  let clockOffsetMs = lastEventAt - Date.now();
  let isConnected = true;

  function renderPage(renderTree = render, now = Date.now() + clockOffsetMs): void {
    if (climb && now >= Date.parse(climb.expiresAt)) climb = null;
    const wording = createWording(text, now);
    const { badges, formatName } = text;
    document.title = climb
      ? `${badges[getWatcherStatus(climb, now)]} · ${formatName(climb.displayName)} · Shirube`
      : 'Shirube';
    renderTree(
      <MapFactoryContext.Provider value={createTrailMap}>
        <WatcherPage
          climb={climb}
          wording={wording}
          disconnectedAt={isConnected ? null : lastEventAt}
        />
      </MapFactoryContext.Provider>,
      root,
    );
  }

  renderPage(hydrate, lastEventAt);
  window.setInterval(() => renderPage(), RENDER_INTERVAL_MS);
  connectToEvents(`${location.pathname.replace(/\/$/, '')}/events`, {
    onEvent(event) {
      if ('climb' in event) climb = event.climb;
      lastEventAt = Date.parse(event.serverTime);
      clockOffsetMs = lastEventAt - Date.now();
      isConnected = true;
      renderPage();
    },
    onConnectionLost() {
      isConnected = false;
      renderPage();
    },
  });
}
