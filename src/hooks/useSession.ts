import { useStore } from 'zustand';

import type { SessionState } from '../lib/auth/createSession';
import { useRuntime } from './useRuntime';

export function useSession(): SessionState {
  return useStore(useRuntime().session.store);
}
