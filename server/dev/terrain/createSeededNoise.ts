import { createHash } from 'node:crypto';

import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';

export function createSeededNoise(seed: string): NoiseFunction2D {
  let drawCount = 0;
  return createNoise2D(
    () => createHash('sha256').update(`${seed} ${drawCount++}`).digest().readUInt32BE() / 2 ** 32,
  );
}
