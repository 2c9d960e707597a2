export const Colors = {
  background: '#0F172A',
  card: '#111827',
  tile: '#172033',
  elevated: '#1E293B',
  border: '#27344A',
  scrim: '#020617B3',
  text: '#F8FAFC',
  muted: '#94A3B8',
  accent: '#38BDF8',
  success: '#22C55E',
  danger: '#F87171',
  warning: '#F59E0B',
  /** Reports and reviews only. */
  analysis: '#C084FC',
} as const;

export type ColorName = keyof typeof Colors;
export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'analysis' | 'muted';

/** Returns the colour `name` at `opacity`, from 0 to 1. */
export function getTint(name: ColorName, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${Colors[name]}${alpha.padStart(2, '0')}`;
}

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const Radii = { tile: 8, card: 10, sheet: 20, pill: 999 } as const;
export const GUTTER = Spacing.lg;
export const TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 1.3;

export const Fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TextStyles = {
  hero: { fontFamily: Fonts.heavy, fontSize: 32, letterSpacing: -0.8, lineHeight: 38 },
  largeTitle: { fontFamily: Fonts.heavy, fontSize: 28, letterSpacing: -0.7, lineHeight: 34 },
  title: { fontFamily: Fonts.heavy, fontSize: 20, letterSpacing: -0.4, lineHeight: 25 },
  heading: { fontFamily: Fonts.semibold, fontSize: 17, letterSpacing: -0.2, lineHeight: 22 },
  strong: { fontFamily: Fonts.semibold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: Fonts.regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: Fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: Fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: Fonts.semibold, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: Fonts.semibold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: Fonts.semibold,
    fontSize: 11,
    letterSpacing: 0.1,
    lineHeight: 15,
    textTransform: 'uppercase',
  },
} as const;
