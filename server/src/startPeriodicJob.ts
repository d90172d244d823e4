import type { Logger } from 'pino';

export interface PeriodicJob {
  name: string;
  intervalMs: number;
  /** Every server process runs the job, so it must be idempotent. */
  run(): Promise<unknown>;
}

/**
 * Runs `job` now and again `intervalMs` after each run ends. The returned function stops it, and
 * resolves when the current run has ended.
 */
export function startPeriodicJob(job: PeriodicJob, logger: Logger): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runJob();

  async function runJob(): Promise<void> {
    try {
      await job.run();
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Periodic job failed');
    }
    timer = setTimeout(() => (currentRun = runJob()), job.intervalMs);
  }

  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
