import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildFix, buildWalk } from '../test/builders/buildFix';
import { buildGpx } from '../test/builders/buildGpx';
import { buildPath } from '../test/builders/buildRoute';

const directory = mkdtempSync(join(tmpdir(), 'shirube-commands-'));
afterAll(() => rmSync(directory, { recursive: true }));

const path = buildPath([{}, { northM: 4000, elevationM: 2500 }]);

function writeFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

function runScript(name, args) {
  const { stdout, stderr, status } = spawnSync('npm', ['run', '--silent', name, '--', ...args], {
    encoding: 'utf8',
  });
  const lines = stdout.split('\n').filter(Boolean);
  return { lines: lines.map((line) => JSON.parse(line)), stderr, status };
}

it('gpx:inspect prints a line for each file', () => {
  const routeFile = writeFile('route.gpx', buildGpx({ name: '槍ヶ岳', points: path }));
  const textFile = writeFile('text.gpx', 'Not XML');

  const { lines } = runScript('gpx:inspect', [routeFile, textFile]);

  expect(lines).toEqual([
    {
      file: routeFile,
      name: '槍ヶ岳',
      pointCount: path.length,
      distanceM: 4000,
      ascentM: 1000,
      standardMin: expect.closeTo(198, -0.7),
      routePointCount: 5,
    },
    { file: textFile, error: 'Not a readable GPX file' },
  ]);
});

it('climb:replay prints a line for each accepted fix, with its alerts', () => {
  const startAt = Date.parse('2026-08-01T16:00:00+09:00');
  const walk = buildWalk(path, { startAt, toM: 2000, durationMin: 99, intervalMs: 60_000 });
  const detour = [150, 150, 150, 0].map((eastM, index) =>
    buildFix({ eastM, northM: 2000, at: walk.at(-1).at + (index + 1) * 60_000 }),
  );
  const routeFile = writeFile('route.gpx', buildGpx({ points: path }));
  const trackFile = writeFile(
    'track.gpx',
    buildGpx({ points: [path[0], ...walk, walk[0], ...detour] }),
  );

  const { lines } = runScript('climb:replay', ['--route', routeFile, '--track', trackFile]);

  expect(lines).toHaveLength(walk.length + detour.length);
  expect(lines[0]).toEqual({
    at: '2026-08-01T07:00:00.000Z',
    progressFraction: 0,
    distanceFromRouteM: 0,
    paceFactor: 1,
    finishEta: expect.stringMatching(/^2026-08-01T10:[12]/),
    lateFinishEta: expect.stringMatching(/^2026-08-01T12:[12]/),
    turnBackAt: expect.stringMatching(/^2026-08-01T08:2/),
    alerts: ['sunset'],
  });
  expect(lines.flatMap((line) => line.alerts)).toEqual([
    'sunset',
    'turnBack',
    'offRoute',
    'backOnRoute',
  ]);
});

it('climb:replay reports a track without times on standard error', () => {
  const routeFile = writeFile('route.gpx', buildGpx({ points: path }));

  const result = runScript('climb:replay', ['--route', routeFile, '--track', routeFile]);

  expect(result).toEqual({ lines: [], stderr: expect.stringContaining('with a time'), status: 1 });
});
