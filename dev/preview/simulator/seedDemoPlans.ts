import { z } from 'zod';

import { getElement } from '../../../src/domain/geo/getElement';
import type { PlacePoint } from '../../../src/domain/place/placePoint';
import { getPlaceLabel } from '../../../src/domain/route/landmarks';
import type { Route } from '../../../src/domain/route/route';
import { recomputeRoute } from '../../../src/domain/route/routeLegs';
import { createRoutePoint } from '../../../src/domain/route/routePoint';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/instant';
import { getJapanDayStart } from '../../../src/domain/time/japanTime';
import { getLanguage } from '../../../src/i18n/language';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { requestDevRoute } from './devServer';
import { phoneStore } from './phoneStore';
import { simulatedClock } from './simulatedClock';

const START_TIME_OF_DAY_MS = 5.5 * HOUR_MS;
/** The days from today to each plan's start, in the server's order. */
const START_DAY_OFFSETS = [0, 2, 9, 16];

const PARTY_BY_LANGUAGE = {
  en: {
    members: [{ name: 'Aki Yamada', age: 34, emergencyContact: 'family@example.com' }],
    gear: 'Helmet, headlamp, red rain jacket, 2 L of water, food for one extra day',
    escapeNote: 'Turn back if not at the last junction by 11:00.',
  },
  ja: {
    members: [{ name: '山田 亜希', age: 34, emergencyContact: 'family@example.com' }],
    gear: 'ヘルメット、ヘッドランプ、雨具（赤）、水2L、予備食1日分',
    escapeNote: '11時までに最後の分岐に着かなければ引き返す。',
  },
};

const demoPlanSchema = z.object({
  title: z.object({ en: z.string(), ja: z.string() }),
  path: z.array(z.object({ lat: z.number(), lon: z.number(), elevationM: z.number() })),
  stops: z.array(
    z.object({
      pathIndex: z.number(),
      place: z.custom<PlacePoint>(),
      isOvernightStop: z.boolean(),
    }),
  ),
});

const responseSchema = z.object({ plans: z.array(demoPlanSchema) });

function createDemoRoute({ path, stops }: z.infer<typeof demoPlanSchema>): Route {
  const routePoints = stops.map(({ pathIndex, place, isOvernightStop }) =>
    createRoutePoint(pathIndex, { ...getPlaceLabel(place), isOvernightStop }),
  );
  return recomputeRoute({ path, routePoints });
}

/** Creates the demo plans, once for each phone, and makes today's the active plan. */
export async function seedDemoPlans({ plans }: Runtime): Promise<void> {
  if (!phoneStore.getState().shouldSeedDemoPlans) return;
  const response = await requestDevRoute('GET', '/dev/plans', responseSchema);
  phoneStore.setState({ shouldSeedDemoPlans: false });

  const language = getLanguage();
  const firstStartAt = getJapanDayStart(simulatedClock.now()) + START_TIME_OF_DAY_MS;
  for (const [index, demoPlan] of response.plans.entries()) {
    const plan = await plans.createPlan({
      ...PARTY_BY_LANGUAGE[language],
      title: demoPlan.title[language],
      route: createDemoRoute(demoPlan),
      startAt: firstStartAt + getElement(START_DAY_OFFSETS, index) * DAY_MS,
    });
    if (index === 0) await plans.activatePlan(plan.id);
  }
}
