import { buildCoordinate } from '../../../test/builders/buildRoute';
import { listRecordPassages, selectTitleSummits } from './recordPassages';

const track = Array.from({ length: 41 }, (_, index) => ({
  ...buildCoordinate(0, index * 50),
  t: index,
}));
const buildSummit = (name, northM, fields = {}) => ({
  name,
  kind: 'summit',
  ...buildCoordinate(0, northM),
  ...fields,
});

it('adds the places on the track that are not points of the route, in time order', () => {
  const planned = buildSummit('Planned', 2000);
  const places = [planned, buildSummit('Detour', 1010), buildSummit('Distant', 5000)];

  const passages = listRecordPassages([{ routePoint: planned, at: 39 }], track, places);

  expect(passages).toMatchObject([
    { name: 'Detour', at: 20 },
    { name: 'Planned', at: 39 },
  ]);
});

it('selects the three highest distinct summits, in the order reached', () => {
  const passages = [2000, 2900, 3100, 2500, 3100].map((elevationM, at) =>
    buildSummit(`Peak ${elevationM}`, 0, { elevationM, at }),
  );

  expect(selectTitleSummits(passages).map(({ name }) => name)).toEqual([
    'Peak 2900',
    'Peak 3100',
    'Peak 2500',
  ]);
});
