:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: dark;
  /* The theme pairs a bold font file with a bold weight, which must not embolden it again. */
  font-synthesis: none;
  /* Selects Japanese forms of kanji in the English interface too. */
  -webkit-locale: 'ja';
}

/* A short window stands for a phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #0d1110;
}

#root {
  display: flex;
}

#root * {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that reads them. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: radial-gradient(circle at 30% 20%, #232c28, #121615 70%);
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #000;
  border-radius: clamp(20px, (100vh - 740px) * 100, 52px);
  box-shadow:
    0 0 0 2px #3b4541,
    0 24px 60px #0009;
}

.system-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: #000a;
}

.system-dialog {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  width: 248px;
  padding: 20px;
  border-radius: 20px;
  background: #2b2d2c;
  color: #fff;
  font: 600 16px system-ui;
}

.system-dialog label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.system-dialog :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #414442;
  color: inherit;
  font: 16px system-ui;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 100000;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.65);
  color: #fff;
  font: 600 14px system-ui;
  /* Dark over the map and light elsewhere, like the status bar styles that the app sets. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

/*
 * A phone keeps the layout of a covered screen, and the router's web view removes it. A list then
 * measures every row as 0 px high, and mounts them all.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
