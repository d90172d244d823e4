import fc from 'fast-check';

import {
  buildCoordinate,
  buildOutAndBackRoute,
  buildPath,
  buildRoute,
  ORIGIN,
} from '../../../test/builders/buildRoute';
import { getBoundingBox } from '../geo/boundingBox';
import { returnSameWay } from '../routeEditing/editPoints';
import { straightenLeg } from '../routeEditing/traceLegs';
import { listCourseTimes } from './courseTimes';
import { doRectanglesOverlap, getLabelRectangle, MAX_LAID_OUT_MARKER_COUNT } from './labelLayout';
import { createChunkSimplifier, splitRouteIntoRuns, splitTrackIntoChunks } from './lineGeometry';
import { layOutAnnotations } from './mapAnnotations';
import { getScaleBar } from './scaleBar';
import { dragCorner } from './selectionBox';
import { layOutThumbnail } from './thumbnailLayout';
import { fitCamera, offsetCamera, projectToScreen, unprojectFromScreen } from './viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const viewport = { center: ORIGIN, zoom: 14, width: 390, height: 700 };
const surface = { viewport, insets: NO_INSETS, obstacles: [] };
const offsetM = fc.integer({ min: -3000, max: 3000 });
const coordinate = fc
  .tuple(offsetM, offsetM)
  .map(([eastM, northM]) => buildCoordinate(eastM, northM));

function buildPin(position, fields = {}) {
  const labelSize = { width: 90, height: 32 };
  return {
    coordinate: position,
    radiusPt: 13,
    labelSize,
    hasPin: true,
    requiresLabel: false,
    ...fields,
  };
}

describe('viewport', () => {
  it('unprojects a projected coordinate to itself', () => {
    fc.assert(
      fc.property(coordinate, fc.double({ min: 9, max: 18, noNaN: true }), (point, zoom) => {
        const view = { ...viewport, zoom };
        const result = unprojectFromScreen(view, projectToScreen(view, point));

        expect(result.lat).toBeCloseTo(point.lat, 7);
        expect(result.lon).toBeCloseTo(point.lon, 7);
      }),
      { seed: 1 },
    );
  });

  it('fits a tall box to the full height', () => {
    const north = buildCoordinate(100, 5000);
    const camera = fitCamera(getBoundingBox([ORIGIN, north]), viewport);

    expect(projectToScreen({ ...viewport, ...camera }, north).y).toBeCloseTo(0);
    expect(projectToScreen({ ...viewport, ...camera }, ORIGIN).y).toBeCloseTo(700);
  });

  it('centres a point in the area above a sheet', () => {
    const camera = offsetCamera(viewport, { ...NO_INSETS, bottom: 300 });

    expect(projectToScreen({ ...viewport, ...camera }, ORIGIN).y).toBeCloseTo(200);
  });

  it('chooses a round distance for the scale bar', () => {
    expect(getScaleBar(viewport, 84)).toEqual({ distanceM: 500, widthPt: expect.closeTo(64.9, 0) });
  });
});

describe('annotations', () => {
  function listRectangles({ annotation: { coordinate: position, labelSize }, labelSide }) {
    const { x, y } = projectToScreen(viewport, position);
    const label = labelSide && getLabelRectangle(labelSide, labelSize, 13);
    return [{ x: -13, y: -13, width: 26, height: 26 }, label]
      .filter(Boolean)
      .map((rectangle) => ({ ...rectangle, x: x + rectangle.x, y: y + rectangle.y }));
  }

  it('never overlaps pins and labels, and bounds their number', () => {
    fc.assert(
      fc.property(fc.array(coordinate, { minLength: 150, maxLength: 200 }), (coordinates) => {
        const pins = coordinates.map((position) => buildPin(position));
        const laidOut = layOutAnnotations(surface, [pins], []);
        const rectangles = laidOut.flatMap(listRectangles);

        expect(laidOut.length).toBeLessThanOrEqual(MAX_LAID_OUT_MARKER_COUNT);
        expect(
          rectangles.filter((rectangle, index) =>
            rectangles.slice(0, index).some((other) => doRectanglesOverlap(rectangle, other)),
          ),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  it('keeps the earlier of two overlapping annotations', () => {
    const [summit, hut] = [buildPin(ORIGIN), buildPin(buildCoordinate(30, 0))];

    const laidOut = layOutAnnotations(surface, [[summit], [hut]], []);

    expect(laidOut.map(({ annotation }) => annotation)).toEqual([summit]);
  });

  it('puts a label on the side away from the route', () => {
    const eastwardPath = buildPath([{}, { eastM: 2000 }]);

    const [pin] = layOutAnnotations(surface, [[buildPin(ORIGIN)]], eastwardPath);

    expect(pin.labelSide).toBe('left');
  });

  it('leaves out a pin under a button', () => {
    const obstacles = [{ x: 200, y: 300, width: 90, height: 100 }];

    expect(layOutAnnotations({ ...surface, obstacles }, [[buildPin(ORIGIN)]], [])).toEqual([]);
  });

  it('puts a label on the side away from a button', () => {
    const obstacles = [{ x: 220, y: 300, width: 90, height: 100 }];

    const [pin] = layOutAnnotations({ ...surface, obstacles }, [[buildPin(ORIGIN)]], []);

    expect(pin.labelSide).toBe('left');
  });

  it('puts a label at a corner when no side is free', () => {
    const { x, y } = projectToScreen(viewport, ORIGIN);
    const obstacles = [
      { x: 0, y: 0, width: x - 14, height: viewport.height },
      { x: x + 14, y: 0, width: viewport.width, height: y + 14 },
    ];

    const [pin] = layOutAnnotations({ ...surface, obstacles }, [[buildPin(ORIGIN)]], []);

    expect(pin.labelSide).toBe('belowRight');
  });

  it('leaves out a pin that is partly under the header', () => {
    const insets = { ...NO_INSETS, top: 345 };

    expect(layOutAnnotations({ ...surface, insets }, [[buildPin(ORIGIN)]], [])).toEqual([]);
  });

  it('leaves out a pin under a sheet', () => {
    const insets = { ...NO_INSETS, bottom: 400 };

    expect(layOutAnnotations({ ...surface, insets }, [[buildPin(ORIGIN)]], [])).toEqual([]);
  });
});

describe('course times', () => {
  it('shows each stretch of an out-and-back once, with its time in both directions', () => {
    expect(listCourseTimes(buildOutAndBackRoute())).toMatchObject([
      { uphillMin: 60, downhillMin: 45 },
      { uphillMin: 40, downhillMin: 30 },
    ]);
  });

  it('shows the time of a descending leg as the downhill time', () => {
    const route = buildRoute([{ elevationM: 2000 }, { northM: 1000, elevationM: 1700 }]);

    expect(listCourseTimes(route)).toMatchObject([{ uphillMin: 57, downhillMin: 45 }]);
  });

  it('marks the time of an untraced leg as a minimum', () => {
    const route = straightenLeg(buildRoute([{}, { northM: 1000 }]), 1);

    expect(listCourseTimes(route)).toMatchObject([{ downhillMin: null, isMinimum: true }]);
  });
});

describe('lines', () => {
  it('splits a path into simplified traced and untraced runs that meet', () => {
    const runs = splitRouteIntoRuns(straightenLeg(buildRoute(), 2), createChunkSimplifier());

    expect(runs.map(({ isUntraced, coordinates }) => [isUntraced, coordinates.length])).toEqual([
      [false, 2],
      [true, 2],
    ]);
    expect(runs[0].coordinates[1]).toEqual(runs[1].coordinates[0]);
  });

  it('draws an untraced leg that is walked both ways once', () => {
    const route = returnSameWay(straightenLeg(buildRoute(), 2));

    const runs = splitRouteIntoRuns(route, createChunkSimplifier());

    expect(runs.map(({ isUntraced, coordinates }) => [isUntraced, coordinates.length])).toEqual([
      [false, 2],
      [true, 2],
      [false, 2],
    ]);
  });

  it('changes only the last chunk of a track when a fix is added', () => {
    const track = buildPath([{}, { northM: 12_000 }]);
    const simplifyChunks = createChunkSimplifier();
    const splitTrack = (points) => simplifyChunks(splitTrackIntoChunks(points));
    const before = splitTrack(track.slice(0, -1));

    const after = splitTrack(track.map((point) => ({ ...point })));

    expect(after.map((chunk, index) => chunk === before[index])).toEqual([true, true, false]);
    expect(after[0].at(-1)).toEqual(after[1][0]);
  });
});

it('keeps a dragged box inside the map, and never inverts it', () => {
  const box = { x: 100, y: 100, width: 100, height: 100 };

  expect(dragCorner(box, 'topLeft', { x: -500, y: 500 }, viewport)).toEqual({
    x: 14,
    y: 152,
    width: 186,
    height: 48,
  });
});

it('keeps a thumbnail line inside its frame, over tiles that fill it', () => {
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1, maxLength: 5 }), (path) => {
      const { points, tiles } = layOutThumbnail(path, { width: 88, height: 88 });

      expect(points.every(({ x, y }) => x > 0 && x < 88 && y > 0 && y < 88)).toBe(true);
      const [first, last] = [tiles[0].frame, tiles.at(-1).frame];
      expect(Math.max(first.left, first.top)).toBeLessThanOrEqual(0);
      expect(Math.min(last.left + last.width, last.top + last.height)).toBeGreaterThanOrEqual(88);
    }),
    { seed: 1 },
  );
});
