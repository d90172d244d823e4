import { useDeferredValue } from 'react';

import type { MediaView } from '../../domain/record/recordView';

const INITIAL_ITEM_COUNT = 6;

/** Returns the first few items on mount, so that a screen opens before the rest have rendered. */
export function useDeferredMedia(media: MediaView[]): MediaView[] {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? media : media.slice(0, INITIAL_ITEM_COUNT);
}
