import sharp from 'sharp';

import { createSeededNoise } from '../terrain/createSeededNoise';

const WIDTH_PX = 1080;
const HEIGHT_PX = 720;
const SAMPLE_SPACING_PX = 6;

/** Sky colours run from the top to the horizon, and ridge colours from far to near. */
const PALETTES = {
  day: {
    sky: ['#3F7BB8', '#86B0D9', '#D5E4EF'],
    ridges: ['#9DB1C6', '#728DA1', '#4C6B73', '#2C463F', '#15231E'],
  },
  dawn: {
    sky: ['#42406E', '#A87882', '#F2BC86'],
    ridges: ['#C99A88', '#96707B', '#5D4F63', '#3A3847', '#1C1D24'],
  },
  autumn: {
    sky: ['#4F86B5', '#A9C5D8', '#F0E3C8'],
    ridges: ['#A9AEB8', '#A5937C', '#B2743F', '#7A3F27', '#2E1D16'],
  },
  mist: {
    sky: ['#8FA3AD', '#C2CFD2', '#EEF0EA'],
    ridges: ['#BCC8C8', '#92A6A3', '#667F77', '#3C564A', '#1A2A23'],
  },
};

export type PhotoPalette = keyof typeof PALETTES;

/** Draws layered ridge silhouettes as a JPEG. The same `seed` gives the same skyline. */
export function renderRidgePhoto(palette: PhotoPalette, seed: string): Promise<Buffer> {
  const { sky, ridges } = PALETTES[palette];
  const noise = createSeededNoise(seed);
  const layers = ridges.map((color, layerIndex) => {
    const baseY = HEIGHT_PX * (0.42 + 0.125 * layerIndex);
    const amplitudePx = 120 - 16 * layerIndex;
    const points = Array.from({ length: WIDTH_PX / SAMPLE_SPACING_PX + 1 }, (_, index) => {
      const x = index * SAMPLE_SPACING_PX;
      const sample = (wavelengthPx: number) => noise(x / wavelengthPx, layerIndex * 7.3);
      const height = 0.6 - Math.abs(sample(760)) + 0.2 * sample(190) + 0.05 * sample(45);
      return `${x},${(baseY - amplitudePx * height).toFixed(1)}`;
    });
    return `<path d="M${points.join(' ')}V${HEIGHT_PX}H0Z" fill="${color}"/>`;
  });
  const stops = sky.map((color, index) => `<stop offset="${index / 4}" stop-color="${color}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${layers.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
