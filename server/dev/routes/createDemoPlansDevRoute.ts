import { defineRawRoute, describeContent } from '../../src/http/defineRoute';
import type { Route } from '../../src/http/route';
import { buildDemoRoute } from '../terrain/buildDemoRoute';

const DEMO_PLANS = [
  {
    key: 'day-trip',
    title: { en: 'Mae-Hotakadake from Kamikochi', ja: '上高地から前穂高岳' },
    placeNames: ['Kamikochi', 'Mae-Hotakadake', 'Kamikochi'],
  },
  {
    key: 'loop',
    title: { en: 'Chogatake loop', ja: '蝶ヶ岳 周回' },
    placeNames: ['Tokusawa', 'Chogatake', 'Yokoo', 'Tokusawa'],
  },
  {
    key: 'two-day',
    title: { en: 'Oku-Hotakadake by Karasawa', ja: '涸沢から奥穂高岳' },
    placeNames: ['Kamikochi', 'Yokoo', 'Oku-Hotakadake', 'Kimikodaira', 'Kamikochi'],
    overnightPlaceName: 'Karasawa Hut',
  },
  {
    key: 'volcano',
    title: { en: 'Yakedake', ja: '焼岳' },
    placeNames: ['Kamikochi', 'Yakedake', 'Kamikochi'],
  },
];

export function createDemoPlansDevRoute(): Route {
  const plans = DEMO_PLANS.map(({ key, title, placeNames, overnightPlaceName }) => {
    const { path, stops } = buildDemoRoute(placeNames);
    return {
      key,
      title,
      path,
      stops: stops.map((stop) => ({
        ...stop,
        isOvernightStop: stop.place.englishName === overnightPlaceName,
      })),
    };
  });
  return defineRawRoute({
    method: 'get',
    path: '/dev/plans',
    summary: 'List routes along the trails of the demo terrain',
    auth: 'none',
    request: {},
    responses: { 200: describeContent('application/json', 'The demo plans') },
    handle({ response }) {
      response.json({ plans });
    },
  });
}
