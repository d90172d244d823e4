@import 'leaflet/dist/leaflet.css';

/* The frame lays the map out. Its one child is the element for createTrailMap. */
.map-frame {
  position: relative;
  z-index: 0;
  flex: none;
  height: min(300px, 45vh);
  min-height: 200px;
  overflow: hidden;
  border-radius: 16px;
  background: #dde3cf;
}

.map-frame > div {
  height: 100%;
  background: none;
  font: inherit;
}

.map-frame > div:focus-visible {
  outline: 3px solid var(--track);
  outline-offset: -3px;
}

.line-casing {
  stroke: #fff;
  stroke-width: 7;
}

.line {
  stroke: var(--track);
  stroke-width: 4;
}

.line.line-route {
  stroke: var(--route);
}

.line.line-earlierTrack {
  stroke: #8fa9cf;
}

.is-uncertain {
  stroke-dasharray: 0.1 9;
}

.is-uncertain.line-route {
  stroke-dasharray: 7 11;
}

.accuracy {
  fill: var(--track);
  stroke: none;
}

.accuracy.is-stale {
  fill: var(--stale);
}

.position {
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--track);
  box-shadow:
    0 0 0 11px #1f6feb33,
    0 1px 4px #0008;
}

.position.is-stale {
  background: var(--stale);
  box-shadow: 0 1px 4px #0008;
}

.pin {
  display: grid;
  place-items: center;
  height: 100%;
  border: 2px solid #fff;
  border-radius: 50%;
  background: var(--elevated);
}

.pin .icon {
  width: 11px;
  height: 11px;
  fill: #fff;
  stroke: none;
}

.pin-label {
  position: absolute;
  color: var(--background);
  font-size: 11px;
  line-height: 1.2;
  white-space: nowrap;
  text-shadow:
    1px 1px 1px #fff,
    -1px 1px 1px #fff,
    1px -1px 1px #fff,
    -1px -1px 1px #fff,
    0 0 3px #fff,
    0 0 3px #fff;
}

.pin-label b {
  display: block;
  max-width: 160px;
  overflow: hidden;
  font-size: 12px;
  text-overflow: ellipsis;
}

[data-side='right'] .pin-label {
  top: 50%;
  left: 27px;
  transform: translateY(-50%);
}

[data-side='left'] .pin-label {
  top: 50%;
  right: 27px;
  text-align: right;
  transform: translateY(-50%);
}

[data-side='top'] .pin-label {
  bottom: 27px;
  left: 50%;
  text-align: center;
  transform: translateX(-50%);
}

[data-side='bottom'] .pin-label {
  top: 27px;
  left: 50%;
  text-align: center;
  transform: translateX(-50%);
}

.map-buttons {
  display: grid;
  gap: 6px;
}

.map-buttons button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--card);
  color: var(--text);
  box-shadow: 0 1px 4px #0005;
}

.map-frame .map-credit {
  display: block;
  padding: 1px 8px;
  border-radius: 8px;
  background: #fffffff0;
  color: var(--elevated);
  font-size: 11px;
  text-decoration: none;
}

.map-frame .leaflet-control-scale-line {
  border-color: var(--elevated);
  font-size: 11px;
  color: var(--elevated);
}

@media (min-width: 900px) {
  .page.has-map {
    width: var(--panel-width);
    margin: 0;
    padding: 20px;
  }

  .page.has-map .map-frame {
    position: fixed;
    inset: 0 0 0 var(--panel-width);
    height: auto;
    border-radius: 0;
  }
}
