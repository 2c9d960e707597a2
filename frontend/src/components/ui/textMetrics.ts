import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TextStyles } from '@/constants/theme';

// Screen widths in points, divided by the font scale.
const NARROW_BELOW = 360;
const VERY_NARROW_BELOW = 300;

// Widths of Inter's bold characters as fractions of the font size, rounded up. The first match applies.
const CHARACTER_WIDTHS = [
  [/[ .,:/ijlI]/, 0.29],
  [/[frt()]/, 0.42],
  [/[mwMW%]/, 0.95],
  [/[a-z]/, 0.61],
] as const;
const DEFAULT_CHARACTER_WIDTH = 0.67;

/** Returns the factor by which the phone's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns true on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_BELOW;
}

/** Returns true when enlarged text leaves a row no room for decoration. */
export function useIsVeryNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < VERY_NARROW_BELOW;
}

export function estimateTextWidth(text: string, variant: keyof typeof TextStyles, fontScale: number): number {
  const widths = [...text].map(
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH,
  );
  return widths.reduce((sum, width) => sum + width, 0) * TextStyles[variant].fontSize * fontScale;
}
