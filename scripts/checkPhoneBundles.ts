import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|server|scripts|bench)\/|\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Throws when the bundle was built from any source that is not part of the product. */
function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} holds no bundle`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));

  // This also proves that the paths have the form that the pattern expects.
  if (!sources.includes('/src/device/createDeviceServices.ts')) {
    throw new Error(`${bundlePath} does not contain /src/device/createDeviceServices.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${bundlePath}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}

const exportOptions = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  // The Hermes compiler has no build for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];
execFileSync('npx', ['expo', 'export', ...exportOptions], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.shirube.test', ...process.env },
});
PLATFORMS.forEach(checkBundle);
