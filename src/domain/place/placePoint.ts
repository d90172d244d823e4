import type { Coordinate } from '../geo/coordinate';

export const PLACE_KINDS = ['summit', 'pass', 'junction', 'trailhead', 'hut', 'water'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface PlacePoint extends Coordinate {
  id: string;
  /** The Japanese name. */
  name: string;
  /** The pronunciation of `name` in hiragana. */
  reading: string | null;
  englishName: string | null;
  kind: PlaceKind;
  elevationM: number;
}
