import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { SECOND_MS } from '../domain/time/instant';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** The iOS player loads its source asynchronously, and returns no frame until then. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const timeoutError = new Error(`The video did not load within ${LOAD_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(timeoutError), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', () => resolve());
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error('The video did not load', { cause: error }));
    });
  }).finally(() => clearTimeout(timer));
}

/** Returns the first frame, upright and at most `maxSidePx` on each side. The caller releases it. */
export async function extractVideoFrame(uri: string, maxSidePx: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const size = { maxWidth: maxSidePx, maxHeight: maxSidePx };
    const [frame] = await player.generateThumbnailsAsync([0], size);
    if (!frame) throw new Error(`${uri} has no frame at 0 s`);
    return frame;
  } finally {
    player.release();
  }
}
