import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { chip: 6, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 60;
export const DURATIONS_MS = { fast: 160, medium: 320, slow: 900 } as const;

/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  condensed: 'BarlowCondensed-Bold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    ...createTextStyle(FONTS.condensed, fontSize, lineHeight),
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_STYLES = {
  display: { ...createTextStyle(FONTS.extraBold, 32, 38), letterSpacing: -0.8 },
  title: { ...createTextStyle(FONTS.extraBold, 26, 32), letterSpacing: -0.6 },
  heading: { ...createTextStyle(FONTS.extraBold, 17, 22), letterSpacing: -0.2 },
  button: createTextStyle(FONTS.extraBold, 15, 20),
  labelLarge: createTextStyle(FONTS.semiBold, 15, 20),
  label: createTextStyle(FONTS.semiBold, 14, 19),
  labelSmall: createTextStyle(FONTS.semiBold, 13, 18),
  bodyLarge: createTextStyle(FONTS.medium, 15, 21),
  body: createTextStyle(FONTS.medium, 14, 20),
  bodySmall: createTextStyle(FONTS.medium, 13, 18),
  caption: createTextStyle(FONTS.medium, 12, 16),
  footnote: createTextStyle(FONTS.medium, 11, 15),
  chip: createTextStyle(FONTS.semiBold, 11, 14),
  badge: { ...createTextStyle(FONTS.extraBold, 11, 14), textTransform: 'uppercase' },
  overline: {
    ...createTextStyle(FONTS.semiBold, 11, 15),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tableCell: { ...createTextStyle(FONTS.medium, 13, 18), fontVariant: ['tabular-nums'] },
  figureSmall: createFigureStyle(18, 22),
  figure: createFigureStyle(22, 26),
  figureLarge: createFigureStyle(28, 34),
  figureHuge: createFigureStyle(40, 48),
  score: { ...createFigureStyle(64, 68), letterSpacing: -1.5, paddingRight: 2 },
  scoreCompact: createFigureStyle(42, 68),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
