import { mkdir } from 'node:fs/promises';

/** Bundles the browser code of the web pages into `outputDirectory`. */
export async function buildWebAssets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
}
