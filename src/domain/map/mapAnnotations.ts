import type { Coordinate } from '../geo/coordinate';
import {
  createLabelLayout,
  MAX_LAID_OUT_MARKER_COUNT,
  type LabelSide,
  type LabelSurface,
} from './labelLayout';
import { createLineGrid } from './lineGrid';
import type { Size } from './viewport';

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

export interface LaidOutAnnotation<Item> {
  annotation: Item;
  /** Null for a pin whose label has no room. */
  labelSide: LabelSide | null;
}

/**
 * Returns the annotations that fit on the screen. `groups` and their elements are in order of
 * priority. Within a group all pins are laid out before any label, so no label hides a route point.
 */
export function layOutAnnotations<Item extends Annotation>(
  surface: LabelSurface,
  groups: Item[][],
  pathToAvoid: Coordinate[],
): LaidOutAnnotation<Item>[] {
  const layout = createLabelLayout(surface, createLineGrid(surface.viewport, pathToAvoid));
  const laidOut: LaidOutAnnotation<Item>[] = [];

  for (const group of groups) {
    const candidates = group.filter(
      ({ hasPin, coordinate, radiusPt }) => !hasPin || layout.reservePin(coordinate, radiusPt),
    );
    for (const annotation of candidates) {
      if (laidOut.length === MAX_LAID_OUT_MARKER_COUNT) return laidOut;
      const { coordinate, labelSize, radiusPt, requiresLabel } = annotation;
      const labelSide = layout.reserveLabel(coordinate, labelSize, radiusPt);
      if (labelSide || !requiresLabel) laidOut.push({ annotation, labelSide });
    }
  }
  return laidOut;
}
