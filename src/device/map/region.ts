import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '../../domain/geo/coordinate';
import { getViewportBounds, TILE_SIZE_PT, type Camera, type Size } from '../../domain/map/viewport';

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Apple Maps ignores a camera's `zoom`, so both platforms are moved by region. */
export function convertToRegion({ center, zoom }: Camera, size: Size): Region {
  const [west, south, east, north] = getViewportBounds({ center, zoom, ...size });
  return {
    ...convertToLatLng(center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToCamera(region: Region, size: Size): Camera {
  return {
    center: convertToCoordinate(region),
    zoom: Math.log2((360 * size.width) / (TILE_SIZE_PT * region.longitudeDelta)),
  };
}
