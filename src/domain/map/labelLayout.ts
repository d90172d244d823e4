import type { Coordinate } from '../geo/coordinate';
import {
  projectToScreen,
  type Insets,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

/** Native maps slow down with many view-backed markers. */
export const MAX_LAID_OUT_MARKER_COUNT = 40;

export const LABEL_GAP_PT = 4;

const NARROW_CHARACTERS = " ,.:'-Iijlftr";
const WIDE_CHARACTERS = 'MWmw';
const OFF_SCREEN_COST = 10;
const LINE_PROBE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

export type LabelSide = 'right' | 'left' | 'above' | 'below';

export interface Rectangle extends ScreenPoint, Size {}

/** The space that labels can use. */
export interface LabelSurface {
  viewport: Viewport;
  insets: Insets;
  /** Views on the map, such as its buttons. Labels avoid them, but a pin is never dropped for one. */
  obstacles: Rectangle[];
}

function estimateCharacterWidthEm(character: string): number {
  // Japanese characters and arrows are a full em wide.
  if (character >= '\u2000' || WIDE_CHARACTERS.includes(character)) return 1;
  if (NARROW_CHARACTERS.includes(character)) return 0.38;
  return character >= 'A' && character <= 'Z' ? 0.76 : 0.66;
}

/** Returns a slight overestimate for Inter Bold and its Japanese fallback. */
export function estimateTextWidthPt(text: string, fontSizePt: number): number {
  const widthEm = [...text].reduce(
    (sum, character) => sum + estimateCharacterWidthEm(character),
    0,
  );
  return Math.ceil(widthEm * fontSizePt);
}

export function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function overlapsAny(rectangle: Rectangle, others: Rectangle[]): boolean {
  return others.some((other) => doRectanglesOverlap(other, rectangle));
}

/** Returns where a label lies, relative to the point that it stays `clearancePt` away from. */
export function getLabelRectangle(side: LabelSide, size: Size, clearancePt: number): Rectangle {
  const offsetPt = clearancePt + LABEL_GAP_PT;
  const origins = {
    right: { x: offsetPt, y: -size.height / 2 },
    left: { x: -offsetPt - size.width, y: -size.height / 2 },
    above: { x: -size.width / 2, y: -offsetPt - size.height },
    below: { x: -size.width / 2, y: offsetPt },
  };
  return { ...origins[side], ...size };
}

/**
 * Places pins and labels on a surface so that none overlap. The first request for a space gets it,
 * so callers go in order of priority. Labels prefer the side where `isOnLine` is false.
 */
export function createLabelLayout(
  { viewport, insets, obstacles }: LabelSurface,
  isOnLine: (point: ScreenPoint) => boolean,
) {
  const screen = {
    x: insets.left,
    y: insets.top,
    width: viewport.width - insets.left - insets.right,
    height: viewport.height - insets.top - insets.bottom,
  };
  const occupiedRectangles: Rectangle[] = [];

  function translateToScreen(coordinate: Coordinate, rectangle: Rectangle): Rectangle {
    const { x, y } = projectToScreen(viewport, coordinate);
    return { ...rectangle, x: x + rectangle.x, y: y + rectangle.y };
  }

  function getPinRectangle(coordinate: Coordinate, radiusPt: number): Rectangle {
    const [x, y, width, height] = [-radiusPt, -radiusPt, 2 * radiusPt, 2 * radiusPt];
    return translateToScreen(coordinate, { x, y, width, height });
  }

  function isAvailable(rectangle: Rectangle): boolean {
    return doRectanglesOverlap(rectangle, screen) && !overlapsAny(rectangle, occupiedRectangles);
  }

  function calculateCost({ x, y, width, height }: Rectangle): number {
    const isClipped =
      x < screen.x ||
      y < screen.y ||
      x + width > screen.x + screen.width ||
      y + height > screen.y + screen.height;
    const crossings = LINE_PROBE_FRACTIONS.filter((fraction) =>
      isOnLine({ x: x + width * fraction, y: y + height / 2 }),
    );
    return (isClipped ? OFF_SCREEN_COST : 0) + crossings.length;
  }

  /** Returns false, and reserves nothing, when the pin is off the screen or its space is taken. */
  function reservePin(coordinate: Coordinate, radiusPt: number): boolean {
    const rectangle = getPinRectangle(coordinate, radiusPt);
    const isCenterOnScreen = doRectanglesOverlap(getPinRectangle(coordinate, 0), screen);
    if (!isCenterOnScreen || !isAvailable(rectangle)) return false;
    occupiedRectangles.push(rectangle);
    return true;
  }

  /** Returns the reserved side, or null when no side is free. */
  function reserveLabel(coordinate: Coordinate, size: Size, clearancePt: number): LabelSide | null {
    const [best] = (['right', 'left', 'above', 'below'] as const)
      .map((side) => ({
        side,
        rectangle: translateToScreen(coordinate, getLabelRectangle(side, size, clearancePt)),
      }))
      .filter(({ rectangle }) => isAvailable(rectangle) && !overlapsAny(rectangle, obstacles))
      .map((candidate) => ({ ...candidate, cost: calculateCost(candidate.rectangle) }))
      .sort((first, second) => first.cost - second.cost);
    if (!best || best.cost >= OFF_SCREEN_COST) return null;
    occupiedRectangles.push(best.rectangle);
    return best.side;
  }

  return { reservePin, reserveLabel };
}
