export const PIN_RADIUS_PX = 12;
const LABEL_GAP_PX = 3;
/** The free space around an optional pin and its label, which keeps a small map quiet. */
const OPTIONAL_MARGIN_PX = 10;
const LABEL_MARGIN_PX = 2;
const LABEL_SIDES = ['right', 'left', 'top', 'bottom'] as const;

export type LabelSide = (typeof LABEL_SIDES)[number];

/** In pixels from the top left of the map. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface MeasuredPin {
  x: number;
  y: number;
  labelWidth: number;
  labelHeight: number;
  /** An optional pin is shown only where it and its label have room and cover no line. */
  isOptional?: boolean;
}

export interface PinLayout {
  isVisible: boolean;
  /** Null when no side has room for the label. */
  labelSide: LabelSide | null;
}

export interface LayoutConstraints {
  viewport: Rectangle;
  /** Areas that no label may cover, such as the position marker and the controls. */
  obstacles: Rectangle[];
  /** Points on the drawn lines. A label takes the free side that covers the fewest. */
  linePoints: { x: number; y: number }[];
}

export function intersects(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function contains(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function getSquare({ x, y }: { x: number; y: number }, radius: number): Rectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Mirrors the `[data-side]` rules in map.css. */
export function getLabelRectangle(pin: MeasuredPin, side: LabelSide): Rectangle {
  const { x, y, labelWidth: width, labelHeight: height } = pin;
  const offset = PIN_RADIUS_PX + LABEL_GAP_PX;
  const origins = {
    right: { x: x + offset, y: y - height / 2 },
    left: { x: x - offset - width, y: y - height / 2 },
    top: { x: x - width / 2, y: y - offset - height },
    bottom: { x: x - width / 2, y: y + offset },
  };
  return { ...origins[side], width, height };
}

function expand({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Chooses the pins and labels to show so that none overlap. Earlier pins have priority. */
export function layOutPins(pins: MeasuredPin[], constraints: LayoutConstraints): PinLayout[] {
  const { viewport, obstacles, linePoints } = constraints;
  const requiredSquares = pins
    .filter((pin) => !pin.isOptional)
    .map((pin) => getSquare(pin, PIN_RADIUS_PX));
  const occupied: Rectangle[] = [];

  function isFree(area: Rectangle, margin: number, otherAreas: Rectangle[]): boolean {
    return !otherAreas.some((other) => intersects(expand(area, margin), other));
  }

  /** Covering a later pin hides it, which is worse than covering a line. */
  function getCost(area: Rectangle): number {
    const pinCount = requiredSquares.filter((square) => intersects(square, area)).length;
    const isOnLine = linePoints.some((point) => intersects(getSquare(point, 2), area));
    return 2 * pinCount + Number(isOnLine);
  }

  function findBestLabel(pin: MeasuredPin) {
    const margin = pin.isOptional ? OPTIONAL_MARGIN_PX : LABEL_MARGIN_PX;
    const otherAreas = [...occupied, ...obstacles];
    return LABEL_SIDES.map((side) => ({ side, area: getLabelRectangle(pin, side) }))
      .filter(({ area }) => contains(viewport, area) && isFree(area, margin, otherAreas))
      .map((label) => ({ ...label, cost: getCost(label.area) }))
      .sort((first, second) => first.cost - second.cost)[0];
  }

  return pins.map((pin) => {
    const square = getSquare(pin, PIN_RADIUS_PX);
    const label = findBestLabel(pin);
    const isVisible = pin.isOptional
      ? label?.cost === 0 && isFree(square, OPTIONAL_MARGIN_PX, [...occupied, ...obstacles])
      : isFree(square, 0, occupied);
    if (!isVisible) return { isVisible, labelSide: null };

    occupied.push(square);
    if (label) occupied.push(label.area);
    return { isVisible, labelSide: label?.side ?? null };
  });
}
