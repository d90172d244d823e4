import type { Coordinate } from '../geo/coordinate';
import { findProjectionsWithin } from '../geo/pathProjection';
import {
  createLabelLayout,
  MAX_LAID_OUT_MARKER_COUNT,
  type LabelSide,
  type LabelSurface,
} from './labelLayout';
import {
  calculateMetersPerPoint,
  unprojectFromScreen,
  type ScreenPoint,
  type Size,
} from './viewport';

const LINE_CLEARANCE_PT = 12;

export interface Annotation {
  coordinate: Coordinate;
  /** The radius of the pin. A bubble keeps this distance from its coordinate. */
  radiusPt: number;
  labelSize: Size;
  /** False for a bubble, which is only a label. */
  hasPin: boolean;
  /** True leaves the annotation out when its label has no room. */
  requiresLabel: boolean;
}

export interface PlacedAnnotation<Item> {
  annotation: Item;
  /** Null for a pin whose label has no room. */
  labelSide: LabelSide | null;
}

/**
 * Returns the annotations that fit on the screen. `groups` and their elements are in order of
 * priority. Within a group all pins are placed before any label, so no label hides a route point.
 */
export function placeAnnotations<Item extends Annotation>(
  surface: LabelSurface,
  groups: Item[][],
  pathToAvoid: Coordinate[],
): PlacedAnnotation<Item>[] {
  const { viewport } = surface;
  const clearanceM = LINE_CLEARANCE_PT * calculateMetersPerPoint(viewport);
  const isOnLine = (point: ScreenPoint) =>
    pathToAvoid.length > 0 &&
    findProjectionsWithin(pathToAvoid, unprojectFromScreen(viewport, point), clearanceM).length > 0;
  const layout = createLabelLayout(surface, isOnLine);
  const placed: PlacedAnnotation<Item>[] = [];

  for (const group of groups) {
    const candidates = group.filter(
      ({ hasPin, coordinate, radiusPt }) => !hasPin || layout.reservePin(coordinate, radiusPt),
    );
    for (const annotation of candidates) {
      if (placed.length === MAX_LAID_OUT_MARKER_COUNT) return placed;
      const { coordinate, labelSize, radiusPt, requiresLabel } = annotation;
      const labelSide = layout.reserveLabel(coordinate, labelSize, radiusPt);
      if (labelSide || !requiresLabel) placed.push({ annotation, labelSide });
    }
  }
  return placed;
}
