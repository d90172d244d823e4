import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const FIXTURE_PATH = `${__dirname}/../../wear/fixtures/statuses-off-route.json`;

/** Returns the statuses that reached the simulated watch, oldest first. */
export function getWatchStatuses(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.watch')).state.statuses);
}

/** Keeps the field names and what decides a vibration. Ids, times and places differ by run. */
function summarizeStatus(status) {
  const { version, phase, offRoute } = status;
  return {
    fieldNames: Object.keys(status),
    version,
    phase,
    offRoute: offRoute && { ...offRoute, episodeId: typeof offRoute.episodeId },
  };
}

/**
 * Expects the watch's last three messages, one for each fix 150 m off the route, to match those
 * that the Kotlin core's tests turn into one vibration.
 */
export async function expectOneWatchEpisode(page) {
  const fixtureStatuses = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'));
  await expect
    .poll(async () => (await getWatchStatuses(page)).slice(-3).map(summarizeStatus))
    .toEqual(fixtureStatuses.map(summarizeStatus));

  const episodeIds = (await getWatchStatuses(page)).flatMap(
    (status) => status.offRoute?.episodeId ?? [],
  );
  expect(new Set(episodeIds).size).toBe(1);
}
