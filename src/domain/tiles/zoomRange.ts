/** Both ends are included. */
export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export function listZooms({ minZoom, maxZoom }: ZoomRange): number[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
}

export function containsZoomRange(outer: ZoomRange, inner: ZoomRange): boolean {
  return outer.minZoom <= inner.minZoom && outer.maxZoom >= inner.maxZoom;
}

export function mergeZoomRanges(first: ZoomRange, second: ZoomRange): ZoomRange {
  return {
    minZoom: Math.min(first.minZoom, second.minZoom),
    maxZoom: Math.max(first.maxZoom, second.maxZoom),
  };
}

/** Moves the nearer end of the range to `zoom`, or drops `zoom` when it is already an end. */
export function toggleZoom({ minZoom, maxZoom }: ZoomRange, zoom: number): ZoomRange {
  if (minZoom < maxZoom && zoom === minZoom) return { minZoom: zoom + 1, maxZoom };
  if (minZoom < maxZoom && zoom === maxZoom) return { minZoom, maxZoom: zoom - 1 };
  return zoom < (minZoom + maxZoom) / 2 ? { minZoom: zoom, maxZoom } : { minZoom, maxZoom: zoom };
}
