import type { PlaceKind } from '../../src/modules/places/placeSchemas';
import type { Language } from './language';

export type LatLon = [lat: number, lon: number];

export interface MapLine {
  kind: 'route' | 'track' | 'earlierTrack';
  coordinates: LatLon[];
  /** Draws the line broken, because the real way between its points is unknown. */
  isUncertain?: boolean;
}

export interface MapPin {
  lat: number;
  lon: number;
  name: string | null;
  englishName: string | null;
  kind: PlaceKind | null;
  elevationM: number | null;
}

export interface MapPosition {
  lat: number;
  lon: number;
  accuracyM?: number | null;
  isStale: boolean;
}

/** What a map draws. Later lines are drawn above earlier ones. */
export interface MapScene {
  lines: MapLine[];
  pins: MapPin[];
  position: MapPosition | null;
}

export function getPlaceName(
  place: Pick<MapPin, 'name' | 'englishName'>,
  language: Language,
): string | null {
  return (language === 'en' && place.englishName) || place.name || place.englishName;
}
