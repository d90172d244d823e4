/** Lets `task` continue without an awaiting caller, and logs its failure under `description`. */
export function runInBackground(description: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.error(`${description} failed`, error));
}
