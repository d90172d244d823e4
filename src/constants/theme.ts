import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0D1110',
  card: '#171C1A',
  surfaceElevated: '#212825',
  border: '#323B37',
  scrim: 'rgba(5, 8, 7, 0.72)',

  text: '#F6F4EE',
  textSecondary: '#A9B2AC',
  textMuted: '#8A948E',

  primary: '#8FC7A3',
  primaryTint: '#25332B',
  onPrimary: '#0D1110',
  warning: '#F0B95B',
  warningTint: '#37321F',
  danger: '#F59582',
  dangerTint: '#3A2A26',
  dangerFill: '#B3392A',

  plannedRoute: '#D6246E',
  track: '#1F6FEB',
  footprints: '#F28C28',
  white: '#FFFFFF',
} as const;

export const toneColors = {
  default: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  primary: colors.primary,
  warning: colors.warning,
  danger: colors.danger,
} as const;

export type Tone = keyof typeof toneColors;

/** The surface behind text or an icon of the same tone. */
export const toneTints: Record<Tone, string> = {
  default: colors.surfaceElevated,
  secondary: colors.surfaceElevated,
  muted: colors.surfaceElevated,
  primary: colors.primaryTint,
  warning: colors.warningTint,
  danger: colors.dangerTint,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 50, climbTarget: 56 } as const;

export const iconSizes = { sm: 14, md: 20, lg: 24, xl: 32 } as const;

export const opacities = { pressed: 0.7, disabled: 0.5 } as const;

/** Lifts a control off the map. */
export const floatingShadow = { boxShadow: '0 2px 8px rgba(5, 8, 7, 0.35)' } as const;

/** The limit on system text scaling for text in a fixed-size control, such as a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

// The family selects Inter's weight, and `fontWeight` that of the Japanese fallback. It stays under
// 700, where Android would replace a font loaded at run time with the system's bold face.
export const fonts = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const tabularNumbers = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const typography = {
  display: { ...fonts.bold, ...tabularNumbers, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { ...fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  stat: { ...fonts.bold, ...tabularNumbers, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  compactStat: {
    ...fonts.bold,
    ...tabularNumbers,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: { ...fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { ...fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  control: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { ...fonts.regular, fontSize: 11, lineHeight: 14 },
  smallStrong: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    ...fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tabLabel: {
    ...fonts.semibold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
