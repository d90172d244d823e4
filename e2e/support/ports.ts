/** The exported preview's port. The dev server of each worker uses one of the following ports. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4170);

export function getServerPort(parallelIndex: number): number {
  return PREVIEW_PORT + 1 + parallelIndex;
}
