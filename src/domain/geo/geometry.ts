import CheapRuler from 'cheap-ruler';

import type { Coordinate } from './coordinate';

/** Returns a flat-earth ruler in metres, accurate to 0.1% within 500 km of `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns degrees clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const ruler = createRuler((from.lat + to.lat) / 2);
  return (ruler.bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function getDestination(
  from: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const [lon, lat] = createRuler(from.lat).destination([from.lon, from.lat], distanceM, bearingDeg);
  return { lat, lon };
}

export function offsetCoordinate(from: Coordinate, eastM: number, northM: number): Coordinate {
  const [lon, lat] = createRuler(from.lat).offset([from.lon, from.lat], eastM, northM);
  return { lat, lon };
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lon: interpolateNumber(from.lon, to.lon, fraction),
  };
}
