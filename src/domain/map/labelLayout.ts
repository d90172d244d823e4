import type { Coordinate } from '../geo/coordinate';
import {
  createScreenProjection,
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
const LINE_PROBE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** In order of preference. */
const CENTERED_SIDES = ['right', 'left', 'above', 'below'] as const;
const CORNER_SIDES = ['belowRight', 'aboveRight', 'belowLeft', 'aboveLeft'] as const;

export type LabelSide = (typeof CENTERED_SIDES | typeof CORNER_SIDES)[number];

export interface Rectangle extends ScreenPoint, Size {}

/** The space that labels can use. */
export interface LabelSurface {
  viewport: Viewport;
  insets: Insets;
  /** Views on the map, such as its legend and buttons. No pin or label is placed under one. */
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

function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns where a label lies, relative to the point that it stays `clearancePt` away from. */
export function getLabelRectangle(side: LabelSide, size: Size, clearancePt: number): Rectangle {
  const offsetPt = clearancePt + LABEL_GAP_PT;
  const origins = {
    right: { x: offsetPt, y: -size.height / 2 },
    left: { x: -offsetPt - size.width, y: -size.height / 2 },
    above: { x: -size.width / 2, y: -offsetPt - size.height },
    below: { x: -size.width / 2, y: offsetPt },
    belowRight: { x: -clearancePt, y: offsetPt },
    aboveRight: { x: -clearancePt, y: -offsetPt - size.height },
    belowLeft: { x: clearancePt - size.width, y: offsetPt },
    aboveLeft: { x: clearancePt - size.width, y: -offsetPt - size.height },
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
  const occupiedRectangles = obstacles.filter(({ width, height }) => width > 0 && height > 0);
  const projectCoordinate = createScreenProjection(viewport);

  function isAvailable(rectangle: Rectangle): boolean {
    return (
      containsRectangle(screen, rectangle) &&
      !occupiedRectangles.some((other) => doRectanglesOverlap(other, rectangle))
    );
  }

  function countLineCrossings({ x, y, width, height }: Rectangle): number {
    return LINE_PROBE_FRACTIONS.filter((fraction) =>
      isOnLine({ x: x + width * fraction, y: y + height / 2 }),
    ).length;
  }

  /** Returns false, and reserves nothing, when the pin would be clipped or its space is taken. */
  function reservePin(coordinate: Coordinate, radiusPt: number): boolean {
    const { x, y } = projectCoordinate(coordinate);
    const sizePt = 2 * radiusPt;
    const rectangle = { x: x - radiusPt, y: y - radiusPt, width: sizePt, height: sizePt };
    if (!isAvailable(rectangle)) return false;
    occupiedRectangles.push(rectangle);
    return true;
  }

  /** Returns the reserved side, or null when `coordinate` is off the screen or no side is free. */
  function reserveLabel(coordinate: Coordinate, size: Size, clearancePt: number): LabelSide | null {
    const { x, y } = projectCoordinate(coordinate);
    if (!containsRectangle(screen, { x, y, width: 0, height: 0 })) return null;
    const findBestSide = (sides: readonly LabelSide[]) =>
      sides
        .flatMap((side) => {
          const offset = getLabelRectangle(side, size, clearancePt);
          const rectangle = { ...offset, x: x + offset.x, y: y + offset.y };
          if (!isAvailable(rectangle)) return [];
          return [{ side, rectangle, crossingCount: countLineCrossings(rectangle) }];
        })
        .sort((first, second) => first.crossingCount - second.crossingCount)[0];
    const best = findBestSide(CENTERED_SIDES) ?? findBestSide(CORNER_SIDES);
    if (!best) return null;
    occupiedRectangles.push(best.rectangle);
    return best.side;
  }

  return { reservePin, reserveLabel };
}
