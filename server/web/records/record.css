@import './recordBase.css';
@import '../common/map.css';
@import '../common/timeline.css';

:root {
  --panel-width: 480px;
}

.page {
  gap: 16px;
  padding-top: 8px;
}

.hero {
  display: grid;
  margin-top: -8px;
}

.hero > * {
  grid-area: 1 / 1;
}

.hero .cover {
  min-height: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 16px 16px 0 0;
}

/* The gradient keeps the title readable on any photo. */
.hero > div {
  z-index: 0;
  display: grid;
  align-self: end;
  gap: 4px;
  margin: -1px;
  padding: 64px 17px 4px;
  background: linear-gradient(#0d111000, #0d1110cc 64px, var(--background));
}

.statistics {
  gap: 8px;
}

.statistics dd {
  font-size: clamp(1rem, 5vw, 1.375rem);
}

.map-frame {
  height: min(360px, 60vh);
}

.photo-pin {
  border: 2px solid #fff;
  border-radius: 8px;
  object-fit: cover;
  box-shadow: 0 1px 4px #0008;
}

.record-body {
  color: var(--text);
  line-height: 1.65;
}

.media {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 8px;
}

.media .is-video,
.media figure:first-child:nth-last-child(odd) {
  grid-column: 1 / -1;
}

.media :is(a, img, video) {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  background: var(--elevated);
}

.media img {
  object-fit: cover;
}

.media figcaption {
  padding-top: 6px;
  color: var(--secondary);
}

time {
  color: var(--text);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.note {
  display: flex;
  gap: 12px;
}

.timeline li::after {
  border-color: var(--primary);
}

footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.photo-viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--background);
}

.photo-viewer .button {
  justify-self: end;
  margin: 12px;
}

.photo-viewer img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo-viewer p {
  max-height: 30vh;
  padding: 16px;
  overflow: auto;
  text-align: center;
}
