import type { Coordinate } from '../geo/coordinate';

export const MAX_GPX_POINT_COUNT = 20_000;
const MAX_GPX_SIZE_MB = 30;

const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

const MESSAGES_BY_CODE = {
  unreadable: 'Not a readable GPX file',
  invalidCoordinate: 'Not a readable GPX file: a point has no valid latitude and longitude',
  outlierPoint: 'A point in the GPX file is far from the points beside it',
  tooFewPoints: 'The GPX file has fewer than 2 distinct points',
  tooManyPoints: 'The GPX file has more than 20,000 points',
  tooLarge: `The GPX file is larger than ${MAX_GPX_SIZE_MB} MB`,
};

export type GpxErrorCode = keyof typeof MESSAGES_BY_CODE;

export class GpxError extends Error {
  readonly code: GpxErrorCode;
  /** The point at fault, when the error concerns one. */
  readonly coordinate: Coordinate | null;

  constructor(code: GpxErrorCode, options: ErrorOptions & { coordinate?: Coordinate } = {}) {
    const { coordinate = null } = options;
    const location = coordinate ? `: lat ${coordinate.lat}, lon ${coordinate.lon}` : '';
    super(MESSAGES_BY_CODE[code] + location, options);
    this.name = 'GpxError';
    this.code = code;
    this.coordinate = coordinate;
  }
}

/** Throws a GpxError above the size limit. Call it before reading the file. */
export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) throw new GpxError('tooLarge');
}
