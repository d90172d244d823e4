import { clearPreviewFiles } from '../services/previewFiles';
import { setAirplaneMode } from './airplaneMode';
import { resetPhoneState } from './phoneStore';

const RESET_FLAG_KEY = 'preview.shouldReset';

/** SQLite keeps its files locked until the page unloads, so the next launch erases them. */
export async function resetPhone(): Promise<void> {
  await setAirplaneMode(false);
  sessionStorage.setItem(RESET_FLAG_KEY, 'true');
  window.location.assign('/');
}

export function isResetRequested(): boolean {
  return sessionStorage.getItem(RESET_FLAG_KEY) !== null;
}

/** Erases everything that the preview has stored, and launches it again. */
export async function completeReset(): Promise<void> {
  sessionStorage.removeItem(RESET_FLAG_KEY);
  const rootDirectory = await navigator.storage.getDirectory();
  await rootDirectory.removeEntry('expo-sqlite', { recursive: true });
  await clearPreviewFiles();
  localStorage.clear();
  resetPhoneState();
  window.location.reload();
}
