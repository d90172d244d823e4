import { formatDuration, formatMeters, formatTime } from '../common/format';
import { getPlaceName } from '../common/mapScene';
import type { RelativeLocation, RoutePoint } from './routeLocation';
import type { WatcherText } from './text/en';

export type Wording = ReturnType<typeof createWording>;

/** Binds the formatters to the language of `text` and to the server's current time. */
export function createWording(text: WatcherText, now: number) {
  const { language } = text;

  function formatPoint(point: RoutePoint): string {
    const elevation = point.elevationM === null ? null : formatMeters(point.elevationM);
    return getPlaceName(point, language) ?? text.position.formatUnnamedPoint(elevation);
  }

  return {
    language,
    now,
    text,
    formatPoint,
    formatTime: (time: string | number) => formatTime(time, now, language),
    formatAge(time: string): string {
      const ageMs = now - Date.parse(time);
      return text.position.formatAge(ageMs < 60_000 ? null : formatDuration(ageMs, language));
    },
    formatLocation: ({ relation, point }: RelativeLocation) =>
      text.position.formatLocation(relation, formatPoint(point)),
  };
}
