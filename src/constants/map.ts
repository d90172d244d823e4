import type { BoundingBox } from '../domain/geo/coordinate';
import { colors, fonts } from './theme';

export const mapColors = {
  /** Shows where there is no tile. */
  ground: '#E4E6DC',
  text: colors.background,
  secondaryText: '#39423D',
  halo: colors.white,
  legendBackground: 'rgba(255, 255, 255, 0.85)',
  pin: colors.card,
  bubbleText: '#B81A5C',
  walkedRoute: '#B98A9D',
  otherRoute: '#8A4FC4',
  areaOutline: '#2F6B4A',
  stalePosition: '#68726C',
  accuracyFill: 'rgba(31, 111, 235, 0.14)',
  accuracyStroke: 'rgba(31, 111, 235, 0.4)',
  staleAccuracyFill: 'rgba(104, 114, 108, 0.14)',
  outsideSelection: 'rgba(13, 17, 16, 0.45)',
} as const;

/** Text on the map has a fixed size, because label collision is computed from it. */
export const mapTypography = {
  name: { ...fonts.bold, fontSize: 12 },
  detail: { ...fonts.medium, fontSize: 11 },
  bubble: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
  credit: { ...fonts.regular, fontSize: 10, lineHeight: 14 },
} as const;

/** Kamikochi and the Hotaka range, shown until there is a plan, a position or a saved area. */
export const DEFAULT_MAP_BOUNDS: BoundingBox = [137.61, 36.24, 137.69, 36.31];
