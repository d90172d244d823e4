import type { Coordinate } from '../../domain/geo/coordinate';
import type { MapLine } from '../../services/mapView';

const serialNumbers = new WeakMap<Coordinate[], number>();
let lastSerialNumber = 0;

function getSerialNumber(coordinates: Coordinate[]): number {
  const serialNumber = serialNumbers.get(coordinates) ?? (lastSerialNumber += 1);
  serialNumbers.set(coordinates, serialNumber);
  return serialNumber;
}

/**
 * Returns a React key for each line, which changes when a line below it is added or changed.
 * Apple Maps has no z-index and draws the last updated line on top, so those above must remount.
 */
export function getLineKeys(lines: MapLine[]): string[] {
  let newestSerialNumberBelow = 0;
  return lines.map(({ id, coordinates, isDashed }) => {
    // Android keeps a line's dash pattern when the prop is removed.
    const key = `${id}-${isDashed}-${newestSerialNumberBelow}`;
    newestSerialNumberBelow = Math.max(newestSerialNumberBelow, getSerialNumber(coordinates));
    return key;
  });
}
