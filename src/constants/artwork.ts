/** Sky colours run from the top to the horizon, and ridge colours from far to near. */
export const ridgePalettes = {
  day: {
    sky: ['#3F7BB8', '#86B0D9', '#C9DDEC'],
    ridges: ['#8A9FB5', '#5F7C8E', '#3C5A5C', '#1E312B'],
  },
  dawn: {
    sky: ['#42406E', '#9A7080', '#E5AC7E'],
    ridges: ['#B5867F', '#8A6877', '#5D4F63', '#33333F'],
  },
  dusk: {
    sky: ['#121C33', '#2B3956', '#D39A72'],
    ridges: ['#8A9FB5', '#5F7C8E', '#3C5A5C', '#1E312B'],
  },
} as const;

export type RidgePalette = keyof typeof ridgePalettes;

export const illustrationColors = {
  paper: '#E3E8CF',
  highGround: '#F2EFE2',
  contour: '#B79F78',
  stream: '#7DB8DC',
} as const;

/** The signpost on a ridge line, in a square of `MARK_SIZE` units. */
export const MARK_SIZE = 96;
export const MARK_STROKE_WIDTH = 6;
export const markPaths = {
  ridge: 'M8 84 L27 66 L35 73 L48 60 L66 77 L73 71 L88 84',
  post: 'M48 10 V60',
  upperSign: 'M38 18 H68 L75 24 L68 30 H38 Z',
  lowerSign: 'M56 40 H31 L26 44 L31 48 H56 Z',
} as const;
