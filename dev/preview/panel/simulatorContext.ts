import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from '../simulator/createSimulator';
import { phoneStore, type PhoneState } from '../simulator/phoneStore';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('useSimulator requires a SimulatorContext');
  return simulator;
}

export function usePhoneState(): PhoneState {
  return useStore(phoneStore);
}
