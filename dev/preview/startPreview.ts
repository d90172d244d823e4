import { registerApp } from '../../src/registerApp';
import { createPreviewServices } from './services/createPreviewServices';
import { synchronizeClock } from './simulator/simulatedClock';

export async function startPreview(): Promise<void> {
  await synchronizeClock();
  const runtime = registerApp(createPreviewServices());
  Object.assign(window, { runtime });
}
