import { GridLayer, type Coords, type DoneCallback, type GridLayerOptions } from 'leaflet';

import { TILE_SIZE_PT } from '../../../src/domain/map/viewport';
import type { FileStore } from '../../../src/services/files';
import { MAX_TILE_UPSCALE_LEVEL_COUNT } from '../../../src/services/mapView';

/** Draws tiles from a FileStore, and scales up lower zoom levels as the phone's map does. */
export class SavedTileLayer extends GridLayer {
  constructor(
    private readonly files: FileStore,
    private readonly directory: string,
    options: GridLayerOptions,
  ) {
    super(options);
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PT;
    this.drawTile(canvas, coords).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { x, y, z }: Coords): Promise<void> {
    for (let levelCount = 0; levelCount <= MAX_TILE_UPSCALE_LEVEL_COUNT; levelCount += 1) {
      const path = `${this.directory}/${z - levelCount}/${x >> levelCount}/${y >> levelCount}`;
      const uri = await this.files.getUri(path);
      if (uri === null) continue;

      const image = new Image();
      image.src = uri;
      await image.decode();
      const scale = 2 ** levelCount;
      const [left, top] = [-(x % scale) * TILE_SIZE_PT, -(y % scale) * TILE_SIZE_PT];
      canvas
        .getContext('2d')
        ?.drawImage(image, left, top, TILE_SIZE_PT * scale, TILE_SIZE_PT * scale);
      canvas.dataset.savedPath = path;
      return;
    }
  }
}
