import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocationAccess } from '../../lib/position/createPositionTracker';
import { useRuntime } from '../useRuntime';

export function useLocationAccess(): LocationAccess {
  return useStore(
    useRuntime().position.store,
    useShallow(({ permission, isEnabled }) => ({ permission, isEnabled })),
  );
}
