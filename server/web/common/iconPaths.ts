/** Outlines on a 24 by 24 grid. base.css fills the brand mark and the map pins' symbols. */
export const ICON_PATHS = {
  brand: 'M10.8 2h2.4v4H19l4 4.5-4 4.5h-5.8v7h-2.4v-7H2V6h8.8z',
  broadcast:
    'M12 11a1 1 0 100 2 1 1 0 000-2M8 8a5.7 5.7 0 000 8M16 8a5.7 5.7 0 010 8M5 5a10 10 0 000 14M19 5a10 10 0 010 14',
  noSignal: 'M4 20v-2M9 20v-5M14 20v-4M19 16V4M3 4l17 17',
  warning: 'M12 3.5L2.5 20h19zM12 10v4M12 17v.01',
  check: 'M4 13l5 5L20 7',
  clock: 'M12 3a9 9 0 100 18 9 9 0 000-18M12 7v5h5',
  pause: 'M8 5v14M16 5v14',
  moon: 'M20 14.5A8.5 8.5 0 019.5 4 8.5 8.5 0 1020 14.5',
  hidden: 'M3 9c4 7 14 7 18 0M12 14.5V18M6 12.5l-2 3M18 12.5l2 3',
  detour: 'M6 21v-7l12-9M12 4h7v7',
  turnBack: 'M8 4L3 9l5 5M3 9h12a5.5 5.5 0 010 11H9',
  battery: 'M2 7h17v10H2zM22 10v4M5.5 10v4',
  phone: 'M8 3l2.5 5L8 11a11 11 0 005 5l3-2.5 5 2.5c0 3-2 5-5 5A13 13 0 013 8c0-3 2-5 5-5',
  copy: 'M4 8h12v12H4zM8 8V4h12v12h-4',
  chevron: 'M6 9l6 6 6-6',
  plus: 'M4 12h16M12 4v16',
  minus: 'M4 12h16',
  locate:
    'M12 5a7 7 0 100 14 7 7 0 000-14M12 11a1 1 0 100 2 1 1 0 000-2M12 2v3M12 19v3M2 12h3M19 12h3',
  summit: 'M10 3l6 10 2-3 6 10H0z',
  pass: 'M1 20V6l11 8 11-8v14z',
  junction: 'M10.5 1h3v4H19l4 4.5-4 4.5h-5.5v9h-3v-9H2V5h8.5z',
  trailhead: 'M4 2h3v1h14l-3.5 6 3.5 6H7v8H4z',
  hut: 'M12 1l10 9v12h-7v-7H9v7H2V10z',
  water: 'M12 1s8 8 8 14a8 8 0 01-16 0c0-6 8-14 8-14',
  point: 'M12 6a6 6 0 100 12 6 6 0 000-12',
};

export type IconName = keyof typeof ICON_PATHS;
