/* At a fractional zoom, tiles of exactly 256 px leave hairline seams. */
.leaflet-container .leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
  mix-blend-mode: normal !important;
}
