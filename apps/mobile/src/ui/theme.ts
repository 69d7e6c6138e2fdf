import { useColorScheme, type TextStyle } from 'react-native';

export const lightColors = {
  chrome: '#E6D2A0',
  surface: '#FBF6E8',
  card: '#F2E4BD',
  field: '#FFFFFF',
  canvas: '#BFAE86',
  border: '#D2BF8E',
  outline: '#82724A',
  text: '#262117',
  textMuted: '#5A4F37',
  accent: '#17553B',
  accentEdge: '#0B3323',
  accentTint: '#DBE7D0',
  onAccent: '#FFFDF5',
  danger: '#9C2118',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  chrome: '#322A1B',
  surface: '#1B1812',
  card: '#2B2519',
  field: '#12100C',
  canvas: '#0E0C09',
  border: '#4A3F29',
  outline: '#918461',
  text: '#F4ECD7',
  textMuted: '#C2B596',
  accent: '#8AD1A8',
  accentEdge: '#4E9670',
  accentTint: '#213A2B',
  onAccent: '#0B2819',
  danger: '#FFA294',
};

/** A page and the controls drawn on it look the same in both themes. */
export const pageColors = { paper: '#FFFFFF', ...lightColors };

export const SCRIM_COLOR = 'rgba(14, 12, 9, 0.6)';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const CORNER_RADIUS = 8;
export const EDGE_WIDTH = 3;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_FORM_WIDTH = 640;

/** Text in a fixed bar stops growing here, so that the content keeps some of the screen. */
export const MAX_BAR_FONT_SCALE = 2;
/** A header's title starts large and shares one line with its buttons. */
export const MAX_TITLE_FONT_SCALE = 1.3;

export const TITLE_FONT_FAMILY = 'ZillaSlab_600SemiBold';

/** The font's default old-style zero reads as the letter o. */
const titleFont: TextStyle = { fontFamily: TITLE_FONT_FAMILY, fontVariant: ['lining-nums'] };

export const textStyles = {
  display: { ...titleFont, fontSize: 28, lineHeight: 34 },
  title: { ...titleFont, fontSize: 21, lineHeight: 26 },
  label: { ...titleFont, fontSize: 18, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  toolbar: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns the column count of a grid that has `phoneColumnCount` columns on a phone. */
export function getColumnCount(windowWidth: number, phoneColumnCount: number): number {
  if (windowWidth >= 840) return phoneColumnCount + 2;
  if (windowWidth >= 600) return phoneColumnCount + 1;
  return phoneColumnCount;
}
