const MIN_FRAME_WINDOW_WIDTH_PX = 820;
const ADDRESS_POLL_INTERVAL_MS = 250;

/** In a narrow window the app fills the window itself. */
export function shouldShowPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH_PX;
}

/** Loads this page again in an iframe, so modals and window dimensions have the phone's size. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Shirube';
  frame.allow = 'clipboard-write';
  frame.src = window.location.href;
  const panelSlot = Object.assign(document.createElement('div'), { id: 'panel-slot' });
  document.body.className = 'workbench';
  document.body.replaceChildren(frame, panelSlot);

  // The address bar follows the app, so a reload returns to the same screen.
  setInterval(() => {
    const appUrl = frame.contentWindow?.location.href;
    if (appUrl?.startsWith(window.location.origin) && appUrl !== window.location.href) {
      window.history.replaceState(null, '', appUrl);
    }
  }, ADDRESS_POLL_INTERVAL_MS);
}
