import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import pg from 'pg';

import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant';
import { getNextJapanTimeOfDay } from '../../src/domain/time/japanTime';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const POSTGRESQL_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/';
const TEST_START_TIME_OF_DAY_MS = 5 * HOUR_MS;

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(POSTGRESQL_URL), { pathname: name }).href;
}

async function dropDatabase(name: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`).finally(() => client.end());
}

/** Tests start in early autumn, so that the length of the day does not depend on today's date. */
function getNextSeasonStart(): number {
  const earliestAt = Date.now() + 2 * DAY_MS;
  const year = new Date(earliestAt).getUTCFullYear();
  const getSeasonStart = (seasonYear: number) => Date.parse(`${seasonYear}-09-20T00:00:00+09:00`);
  return getSeasonStart(getSeasonStart(year) > earliestAt ? year : year + 1);
}

/** Starts the dev server on `port`, with a new database that `stop` drops. */
export async function startDevServer(port: number) {
  const url = `http://localhost:${port}`;
  const databaseName = `shirube_e2e_${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATA_DIRECTORY: `.data/e2e-${port}`,
      DEV_RESET: '1',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      if (String(output).includes('Dev server listening')) resolve();
      else process.stdout.write(output);
    });
    void exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)));
  });

  /** Sends a JSON request, and rejects unless the response is 2xx. */
  async function request(
    method: string,
    requestPath: string,
    { body, sessionToken }: { body?: unknown; sessionToken?: string } = {},
  ) {
    const response = await fetch(url + requestPath, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${requestPath}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async function getTime(): Promise<number> {
    return Date.now() + (await request('GET', '/dev/clock')).offsetMs;
  }

  async function advanceTimeTo(instant: number): Promise<void> {
    await request('PUT', '/dev/clock', { body: { offsetMs: instant - Date.now() } });
  }

  async function advanceToNextMorning(): Promise<void> {
    const earliestAt = Math.max(await getTime(), getNextSeasonStart());
    await advanceTimeTo(getNextJapanTimeOfDay(earliestAt, TEST_START_TIME_OF_DAY_MS));
  }

  async function stop(): Promise<void> {
    child.kill();
    await exit;
    await dropDatabase(databaseName);
  }

  const databaseUrl = getDatabaseUrl(databaseName);
  return { url, databaseUrl, request, getTime, advanceTimeTo, advanceToNextMorning, stop };
}
