import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getLabelRectangle, getSquare, intersects, layOutPins, PIN_RADIUS_PX } from './layOutPins';

const CONSTRAINTS = {
  viewport: { x: 0, y: 0, width: 400, height: 300 },
  obstacles: [],
  linePoints: [],
};

function buildPin(x, y) {
  return { x, y, labelWidth: 80, labelHeight: 28 };
}

describe('layOutPins', () => {
  it('puts a label to the left when it would leave the map on the right', () => {
    expect(layOutPins([buildPin(380, 100)], CONSTRAINTS)[0].labelSide).toBe('left');
  });

  it('keeps a label off a line when another side is free', () => {
    const constraints = { ...CONSTRAINTS, linePoints: [{ x: 250, y: 100 }] };

    expect(layOutPins([buildPin(200, 100)], constraints)[0].labelSide).toBe('left');
  });

  it('hides the later of two pins at one position', () => {
    const layouts = layOutPins([buildPin(200, 100), buildPin(205, 100)], CONSTRAINTS);

    expect(layouts.map(({ isVisible }) => isVisible)).toEqual([true, false]);
  });

  it('hides an optional pin whose label has no room, and keeps a required one', () => {
    const pin = { ...buildPin(200, 100), labelWidth: 500 };

    expect(layOutPins([pin], CONSTRAINTS)).toEqual([{ isVisible: true, labelSide: null }]);
    expect(layOutPins([{ ...pin, isOptional: true }], CONSTRAINTS)[0].isVisible).toBe(false);
  });

  it('never lets pins and labels overlap', () => {
    const pinArbitrary = fc.tuple(fc.nat(400), fc.nat(300)).map(([x, y]) => buildPin(x, y));
    const property = fc.property(fc.array(pinArbitrary, { size: 'medium' }), (pins) => {
      const areas = layOutPins(pins, CONSTRAINTS).flatMap(({ isVisible, labelSide }, index) => [
        ...(isVisible ? [getSquare(pins[index], PIN_RADIUS_PX)] : []),
        ...(labelSide ? [getLabelRectangle(pins[index], labelSide)] : []),
      ]);

      return areas.every(
        (area, index) => !areas.slice(0, index).some((other) => intersects(area, other)),
      );
    });

    fc.assert(property, { seed: 1 });
  });
});
