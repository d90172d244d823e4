import type { ModuleDefinition } from '../serverModule';
import { createChunkDirectory, deleteOrphanedChunks } from './chunkFiles';
import { MediaItem } from './mediaItem.entity';
import { createMediaRoutes } from './mediaRoutes';
import { deleteAbandonedUploads } from './mediaService';

const CLEANUP_INTERVAL_MS = 6 * 3_600_000;

export const mediaModule: ModuleDefinition = {
  entities: [MediaItem],
  create: (context) => ({
    routes: createMediaRoutes(context),
    jobs: [
      {
        name: 'deleteAbandonedUploads',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteAbandonedUploads(context),
      },
      {
        name: 'deleteOrphanedChunks',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteOrphanedChunks(context),
      },
    ],
    start: () => createChunkDirectory(context),
  }),
};
