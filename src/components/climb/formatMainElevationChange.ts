import { formatElevationChange } from '../../i18n/formatQuantity';

/** Formats the larger of the ascent and the descent: "↑665 m" or "↓920 m". */
export function formatMainElevationChange(section: { ascentM: number; descentM: number }): string {
  const { ascentM, descentM } = section;
  return formatElevationChange(ascentM >= descentM ? ascentM : -descentM);
}
