import { buildFix } from '../../../test/builders/buildFix';
import { buildTwoDayRoute } from '../../../test/builders/buildRoute';
import { countTrackPoints, getOpenClimb, listNotificationTitles } from '../../../test/climbQueries';
import {
  deliverFix,
  deliverFixes,
  leaveRoute,
  startClimb,
  walkRoute,
} from '../../../test/startClimb';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { findClimb } from '../../db/climbRepository';
import { MINUTE_MS } from '../../domain/time/instant';
import { EFFECT_TIMEOUT_MS } from './waitForEffects';

let runtime;
let services;

function recordEventTypes() {
  const eventTypes = [];
  runtime.climb.addObserver({ onEvent: async (_, event) => void eventTypes.push(event.type) });
  return eventTypes;
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await startRuntime();
  services = runtime.services;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('notifications', () => {
  it('moves the no-fix reminder to 5 minutes after each fix', async () => {
    await startClimb(runtime);

    await deliverFix(runtime);

    expect(services.notifications.scheduled.get('climb-no-fix').at).toBe(
      services.clock.now() + 5 * MINUTE_MS,
    );
  });

  it('expects no fix during a pause', async () => {
    await startClimb(runtime);

    await runtime.climb.pause();

    expect(services.notifications.scheduled.has('climb-no-fix')).toBe(false);
  });

  it('shows only the end of an episode that a late batch holds whole', async () => {
    await startClimb(runtime);
    const startAt = services.clock.now();

    await deliverFixes(
      runtime,
      [150, 150, 150, 0].map((eastM, index) => buildFix({ eastM, at: startAt + index * 60_000 })),
    );

    expect(listNotificationTitles(runtime)).toEqual(['Back on route']);
  });

  it('removes the off-route notification when a pause ends the episode', async () => {
    await startClimb(runtime);
    await leaveRoute(runtime);
    const cancel = jest.spyOn(services.notifications, 'cancel');

    await runtime.climb.pause();

    expect(cancel).toHaveBeenCalledWith('climb-route');
  });

  it('schedules a turn-back reminder until a fix raises that alert', async () => {
    services.clock.set(Date.parse('2027-10-09T14:30:00+09:00'));
    await startClimb(runtime);
    await walkRoute(runtime, { toM: 100, durationMin: 6 });
    expect(services.notifications.scheduled.has('climb-turn-back-reminder')).toBe(true);

    await walkRoute(runtime, { fromM: 100, toM: 1800, durationMin: 90 });

    expect(listNotificationTitles(runtime)).toContain('Time to turn back');
    expect(services.notifications.scheduled.has('climb-turn-back-reminder')).toBe(false);
  });
});

describe('observers', () => {
  it('get a resumption before, and a pause after, the fix that causes it', async () => {
    await startClimb(runtime, { route: buildTwoDayRoute() });
    await walkRoute(runtime, { toM: 930 });
    const eventTypes = recordEventTypes();

    await deliverFix(runtime, { northM: 960 });
    services.clock.advance(600 * MINUTE_MS);
    await deliverFix(runtime, { northM: 1200 });

    expect(eventTypes).toEqual(['fixAccepted', 'paused', 'resumed', 'fixAccepted']);
  });

  it('get no event for a command that changes nothing', async () => {
    await startClimb(runtime);
    const eventTypes = recordEventTypes();

    await runtime.climb.resume();

    expect(eventTypes).toEqual([]);
  });

  it('lose only their own writes when they fail on a fix', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await startClimb(runtime);
    runtime.climb.addObserver({
      async onEvent(transaction) {
        await transaction.run(`UPDATE climbs SET gear = 'changed'`);
        throw new Error('Observer failure');
      },
    });

    await deliverFix(runtime);

    expect(countTrackPoints(runtime)).toBe(1);
    expect((await findClimb(runtime.database, getOpenClimb(runtime).id)).gear).toBe('');
  });

  it('keep the climb open when they fail on finishing', async () => {
    await startClimb(runtime);
    runtime.climb.addObserver({ onEvent: () => Promise.reject(new Error('No draft')) });

    await expect(runtime.climb.finish()).rejects.toThrow('No draft');

    runtime = await restartRuntime(runtime);
    expect(getOpenClimb(runtime).state).toBe('active');
  });

  it('hold back neither later fixes nor, past the timeout, the background task', async () => {
    await startClimb(runtime);
    runtime.climb.addObserver({ onCommit: () => new Promise(() => {}) });

    const deliveries = Promise.all([deliverFix(runtime), deliverFix(runtime)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(countTrackPoints(runtime)).toBe(2);

    await jest.advanceTimersByTimeAsync(EFFECT_TIMEOUT_MS);
    await expect(deliveries).resolves.toHaveLength(2);
  });
});
