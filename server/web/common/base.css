:root {
  --background: #0d1110;
  --card: #171c1a;
  --elevated: #212825;
  --border: #323b37;
  --text: #f6f4ee;
  --secondary: #a9b2ac;
  --muted: #8a948e;
  --primary: #8fc7a3;
  --warning: #f0b95b;
  --danger: #b3392a;
  --route: #d6246e;
  --track: #1f6feb;
  --stale: #6b746f;
  --panel-width: 420px;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    -apple-system,
    'Hiragino Sans',
    'Noto Sans CJK JP',
    sans-serif;
  overflow-wrap: anywhere;
  line-break: strict;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

:is(h1, h2):lang(ja) {
  line-height: 1.4;
}

:is(h1, h2, p:not(.multiline), li):lang(ja) {
  word-break: auto-phrase;
}

p {
  color: var(--secondary);
}

a {
  color: var(--primary);
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

:is(a, button, summary):active {
  opacity: 0.7;
}

/* One column. On a wide screen, a page with a map becomes a panel beside it: see map.css. */
.page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 640px;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px max(16px, env(safe-area-inset-right)) max(16px, env(safe-area-inset-bottom))
    max(16px, env(safe-area-inset-left));
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary);
  font-weight: 700;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-brand {
  fill: currentColor;
  stroke: none;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card p {
  font-size: 0.9375rem;
}

.caption,
.card .caption {
  font-size: 0.8125rem;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--elevated);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.text-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: flex-end;
  min-width: 44px;
  min-height: 44px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px;
}

.statistics div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
}

.statistics:has(div:last-child:nth-child(2)) div {
  flex: 1;
}

.statistics dt {
  color: var(--muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.statistics dd {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.statistics small {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

/* Wrapping the labels keeps three statistics in one row. */
@media (max-width: 370px) {
  .statistics:has(div:last-child:nth-child(3)) div {
    width: min-content;
    overflow-wrap: normal;
    word-break: keep-all;
  }

  .statistics dd {
    white-space: nowrap;
  }
}

.profile {
  width: 100%;
  max-height: 170px;
  fill: var(--muted);
  font-size: 11px;
}

.profile-grid {
  stroke: var(--border);
}

.profile-area {
  fill: #8fc7a326;
}

.profile-walked {
  fill: #8fc7a34d;
}

.profile-line {
  fill: none;
  stroke: var(--primary);
  stroke-width: 2;
  stroke-linejoin: round;
}

.profile-marker {
  fill: var(--track);
  stroke: #fff;
  stroke-width: 2;
}

.profile-marker.is-stale {
  fill: var(--stale);
}
