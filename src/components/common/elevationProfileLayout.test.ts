import { layOutProfile } from './elevationProfileLayout';

const buildSamples = (elevationsM) =>
  elevationsM.map((elevationM, index) => ({ distanceM: index * 50, elevationM }));

it('keeps a one-sample summit when it downsamples a long route', () => {
  const elevationsM = Array.from({ length: 20_000 }, (_, index) => (index === 777 ? 3090 : 1500));

  const layout = layOutProfile(buildSamples(elevationsM), 300, 100);

  expect(layout.highestM).toBe(3090);
  expect(layout.linePath.split('L').length).toBeLessThan(310);
});

it('centres a flat route', () => {
  const layout = layOutProfile(buildSamples([800, 800]), 300, 100);

  expect(layout.getSection(0, 25)).toMatchObject({ endX: 150, endY: expect.closeTo(50) });
});

it('puts ticks on round elevations', () => {
  const { ticks } = layOutProfile(buildSamples([1505, 3090]), 300, 100);

  expect(ticks.map((tick) => tick.valueM)).toEqual([1500, 2000, 2500, 3000]);
});
