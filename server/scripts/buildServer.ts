import path from 'node:path';

import { build } from 'esbuild';

import { buildWebAssets } from './buildWebAssets';

/** Writes the production build, and returns the paths of the source files that it contains. */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: ['src/main.ts', 'src/commands/migrate.ts', 'src/commands/importPlaces.ts'],
    outdir: outputDirectory,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
    // TypeORM identifies migrations and entities by their class names.
    keepNames: true,
  });
  await buildWebAssets(path.join(outputDirectory, 'web'));
  return Object.keys(metafile.inputs);
}
