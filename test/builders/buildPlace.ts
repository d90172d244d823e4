import { buildCoordinate } from './buildRoute';

/** Takes { eastM, northM } from the test origin, and any PlacePoint field. */
export function buildPlace({ eastM = 0, northM = 0, ...fields } = {}) {
  return {
    id: 'yarigatake',
    name: '槍ヶ岳',
    reading: 'やりがたけ',
    englishName: 'Yarigatake',
    kind: 'summit',
    elevationM: 3180,
    ...buildCoordinate(eastM, northM),
    ...fields,
  };
}
