import { toggleZoom } from './zoomRange';

it.each([
  [10, 16, 14, { minZoom: 10, maxZoom: 14 }],
  [10, 16, 16, { minZoom: 10, maxZoom: 15 }],
  [10, 16, 10, { minZoom: 11, maxZoom: 16 }],
  [10, 12, 16, { minZoom: 10, maxZoom: 16 }],
  [12, 12, 12, { minZoom: 12, maxZoom: 12 }],
])('changes zoom levels %i-%i on a press of %i', (minZoom, maxZoom, zoom, expected) => {
  expect(toggleZoom({ minZoom, maxZoom }, zoom)).toEqual(expected);
});
