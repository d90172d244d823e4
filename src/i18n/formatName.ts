import type { PlacePoint } from '../domain/place/placePoint';
import type { RoutePoint } from '../domain/route/route';
import { formatElevation } from './formatQuantity';
import { i18n } from './i18n';
import { getLanguage } from './language';

type NamedPlace = Pick<PlacePoint, 'name' | 'englishName'>;

/** Returns the English name in English where one is known, and otherwise the Japanese name. */
export function formatPlaceName({ name, englishName }: NamedPlace): string {
  return getLanguage() === 'en' ? (englishName ?? name) : name;
}

/** Returns the line under the name: the Japanese name in English, and the reading in Japanese. */
export function formatSecondaryPlaceName(
  place: NamedPlace & { reading?: string | null },
): string | null {
  return formatPlaceName(place) === place.name ? (place.reading ?? null) : place.name;
}

/** An unnamed point is labelled by its elevation, or by its number while that is unknown. */
export function formatRoutePointName(
  point: Pick<RoutePoint, 'seq' | 'name' | 'englishName' | 'elevationM'>,
): string {
  const { name, englishName, elevationM } = point;
  if (name !== null) return formatPlaceName({ name, englishName });
  return elevationM === null
    ? i18n.t('common.point.bySequence', { number: point.seq + 1 })
    : i18n.t('common.point.byElevation', { elevation: formatElevation(elevationM) });
}
