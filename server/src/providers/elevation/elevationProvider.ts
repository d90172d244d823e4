import type { Coordinate } from '../../geo/coordinate';

export interface ElevationProvider {
  /** Resolves to metres above sea level for each coordinate, or null where there is no data. */
  getElevations(coordinates: Coordinate[]): Promise<(number | null)[]>;
}
