/* global self */

// The state is in the script's URL, because a service worker loses its variables when idle.
const isAirplaneModeOn = new URL(self.location.href).searchParams.get('isOn') === 'true';

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

if (isAirplaneModeOn) {
  // The preview's own origin serves the bundle and its assets, which a phone has installed.
  self.addEventListener('fetch', (event) => {
    if (new URL(event.request.url).origin !== self.location.origin) {
      event.respondWith(Response.error());
    }
  });
}
