import { build } from 'esbuild';

/** Bundles each file of web/entries into `outputDirectory`, as NAME.js, NAME.css or both. */
export async function buildWebAssets(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['web/entries/*'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: ['chrome100', 'firefox100', 'safari15.4'],
    // Leaflet's stylesheet refers to images for controls that no page uses.
    loader: { '.png': 'empty', '.svg': 'copy' },
  });
}
