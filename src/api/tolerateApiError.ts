import { ApiError, isNetworkError } from './apiError';

/**
 * Resolves when `task` fails on a request, for background work that the next launch, reconnect or
 * return to the foreground repeats. Having no signal is normal, so only other failures are logged.
 */
export async function tolerateApiError(description: string, task: Promise<void>): Promise<void> {
  try {
    await task;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!isNetworkError(error)) console.warn(`${description} failed`, error);
  }
}
