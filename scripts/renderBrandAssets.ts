import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MARK_SIZE, MARK_STROKE_WIDTH, markPaths } from '../src/constants/artwork';
import { colors } from '../src/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

interface MarkOptions {
  /** The mark's width as a share of the image's. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

const ASSETS: (MarkOptions & { fileName: string; sizePx: number })[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 0.7, background: colors.background },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.5 },
  { fileName: 'splash-icon.png', sizePx: 1024, scale: 0.55 },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', sizePx: 96, scale: 1, isMonochrome: true },
  { fileName: 'favicon.png', sizePx: 48, scale: 0.86, background: colors.background },
];

function buildMarkSvg({ scale, background = 'none', isMonochrome = false }: MarkOptions): string {
  const signColor = isMonochrome ? colors.white : colors.text;
  const ridgeColor = isMonochrome ? colors.white : colors.primary;
  const margin = ((MARK_SIZE * (1 - scale)) / 2).toFixed(2);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
  <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="${background}"/>
  <g transform="translate(${margin} ${margin}) scale(${scale})" stroke-width="${MARK_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${markPaths.post}" stroke="${signColor}"/>
    <path d="${markPaths.ridge}" stroke="${ridgeColor}" fill="none"/>
    <path d="${markPaths.upperSign} ${markPaths.lowerSign}" stroke="${signColor}" fill="${signColor}"/>
  </g>
</svg>
`;
}

async function renderBrandAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const markSvg = buildMarkSvg({ scale: 0.8, background: colors.background });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'mark.svg'), markSvg);
  for (const { fileName, sizePx, ...options } of ASSETS) {
    await sharp(Buffer.from(buildMarkSvg(options)))
      .resize(sizePx)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderBrandAssets();
