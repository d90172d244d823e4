import type { Coordinate } from '../domain/geo/coordinate';
import { formatHoursMinutes } from './formatTime';

// English and Japanese group digits alike, so these formats do not depend on the language.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "1,585" */
export function formatInteger(value: number): string {
  // Adding 0 turns a rounded -0 into 0.
  return integerFormat.format(Math.round(value) + 0);
}

/** "11.4", for a statistic that shows its unit separately. */
export function formatKilometers(distanceM: number): string {
  return (distanceM / 1000).toFixed(1);
}

/** "150 m" under 1 km, and "11.4 km" from there. */
export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? `${formatInteger(distanceM)} m`
    : `${formatKilometers(distanceM)} km`;
}

/** "3,090 m" */
export function formatElevation(elevationM: number): string {
  return `${formatInteger(elevationM)} m`;
}

/** "↑665 m", or "↓920 m" for a negative change. */
export function formatElevationChange(changeM: number): string {
  return `${changeM < 0 ? '↓' : '↑'}${formatElevation(Math.abs(changeM))}`;
}

/** Formats the larger of a section's ascent and descent. */
export function formatMainElevationChange(section: { ascentM: number; descentM: number }): string {
  const { ascentM, descentM } = section;
  return formatElevationChange(ascentM >= descentM ? ascentM : -descentM);
}

/** "850 kB", "142 MB" or "31.2 GB", in decimal units as the system settings show them. */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= 999.5e6) return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  if (sizeBytes >= 999.5e3) return `${formatInteger(sizeBytes / 1e6)} MB`;
  return `${formatInteger(sizeBytes / 1e3)} kB`;
}

/** "40%". It rounds down, so 100% means complete. */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

/** "36.28920, 137.64800", to about 1 m. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Joins the parts that are present: "Aki · Sat 9 Oct". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "11.4 km · ↑1,585 m · 9:09" */
export function formatTotals(distanceM: number, ascentM: number, durationMin: number): string {
  return joinDetails(
    formatDistance(distanceM),
    formatElevationChange(ascentM),
    formatHoursMinutes(durationMin),
  );
}
