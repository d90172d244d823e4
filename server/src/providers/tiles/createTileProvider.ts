import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import { createGsiTileLoader } from './createGsiTileLoader';
import type { TileProvider } from './tileProvider';

/** GSI's standard map. */
export function createTileProvider(
  environment: Environment,
  dependencies: ProviderDependencies,
): TileProvider {
  return {
    credit: { text: '地理院タイル', url: 'https://maps.gsi.go.jp/development/ichiran.html' },
    meanTileBytes: 100_000,
    loadTile: createGsiTileLoader({ name: 'std', cacheRatio: 0.9 }, environment, dependencies),
  };
}
