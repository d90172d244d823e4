import pLimit from 'p-limit';

/**
 * Returns a function that runs `task` one call at a time. Calls made during a run share one further
 * run, so every caller's promise covers a run that started after the call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const limitConcurrency = pLimit(1);
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= limitConcurrency(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
