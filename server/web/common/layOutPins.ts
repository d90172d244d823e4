export const PIN_RADIUS_PX = 12;
const LABEL_GAP_PX = 3;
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

function contains(outer: Rectangle, inner: Rectangle): boolean {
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

/** Chooses the pins and labels to show so that none overlap. Earlier pins have priority. */
export function layOutPins(pins: MeasuredPin[], constraints: LayoutConstraints): PinLayout[] {
  const { viewport, obstacles, linePoints } = constraints;
  const pinSquares = pins.map((pin) => getSquare(pin, PIN_RADIUS_PX));
  const occupied: Rectangle[] = [];

  /** Covering a later pin hides it, which is worse than covering a line. */
  function getCost(label: Rectangle): number {
    const pinCount = pinSquares.filter((square) => intersects(square, label)).length;
    const isOnLine = linePoints.some((point) => intersects(getSquare(point, 2), label));
    return 2 * pinCount + Number(isOnLine);
  }

  return pins.map((pin) => {
    const square = getSquare(pin, PIN_RADIUS_PX);
    if (!intersects(viewport, square) || occupied.some((area) => intersects(area, square))) {
      return { isVisible: false, labelSide: null };
    }
    occupied.push(square);

    const [best] = LABEL_SIDES.map((side) => ({ side, label: getLabelRectangle(pin, side) }))
      .filter(({ label }) => contains(viewport, label))
      .filter(({ label }) => ![...occupied, ...obstacles].some((area) => intersects(area, label)))
      .map((candidate) => ({ ...candidate, cost: getCost(candidate.label) }))
      .sort((first, second) => first.cost - second.cost);
    if (best) occupied.push(best.label);
    return { isVisible: true, labelSide: best?.side ?? null };
  });
}
