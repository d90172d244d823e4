import alea from 'alea';
import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';

export function createSeededNoise(seed: string): NoiseFunction2D {
  return createNoise2D(alea(seed));
}
