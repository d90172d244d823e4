import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Api, ApiSchema } from '../../api/api';

export type TileSource = ApiSchema<'TileSource'>;

const STORAGE_KEY = 'tileSource';

/** Applies until the server has been asked once. */
export const DEFAULT_TILE_SOURCE: TileSource = {
  credit: { text: '地理院タイル', url: 'https://maps.gsi.go.jp/development/ichiran.html' },
  meanTileBytes: 100_000,
};

/** Stores the result, because saved tiles need their credit offline. */
export async function fetchTileSource(api: Api): Promise<TileSource> {
  const source = await api.request('get', '/tiles/source', {});
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(source));
  return source;
}

export async function readStoredTileSource(): Promise<TileSource> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? DEFAULT_TILE_SOURCE : JSON.parse(json);
}
