export const TONES = ['primary', 'opponent', 'warning', 'danger', 'info', 'neutral'] as const;
export type Tone = (typeof TONES)[number];
export type ContentColor = Tone | 'text' | 'textSecondary' | 'onPrimary' | 'watched';

export interface Palette extends Record<ContentColor, string> {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceVariant: string;
  border: string;
  highlight: string;
  /** Opaque backgrounds on which text of the same tone has a contrast ratio of at least 4.5. */
  tints: Record<Tone, string>;
}

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceVariant: '#334155',
  border: '#2B3A50',
  highlight: '#1B333E',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  primary: '#10B981',
  onPrimary: '#04231A',
  opponent: '#A5B4FC',
  warning: '#FBBF24',
  danger: '#F87171',
  info: '#38BDF8',
  neutral: '#CBD5E1',
  watched: '#FBBF24',
  tints: {
    primary: '#123D3B',
    opponent: '#343F5E',
    warning: '#38342A',
    danger: '#402B37',
    info: '#1B3F58',
    neutral: '#334155',
  },
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E5E7EB',
  border: '#E5E7EB',
  highlight: '#EBF5F1',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  opponent: '#4F46E5',
  warning: '#B45309',
  danger: '#B91C1C',
  info: '#0369A1',
  neutral: '#4B5563',
  watched: '#D97F00',
  tints: {
    primary: '#D8F0E6',
    opponent: '#E6E7FC',
    warning: '#FEF4CD',
    danger: '#FDE5E5',
    info: '#DCEEFA',
    neutral: '#E5E7EB',
  },
};

/** Content on the gradient card, which is dark in both themes. */
export const HERO_PALETTE: Palette = {
  ...DARK_PALETTE,
  border: '#FFFFFF26',
  text: '#FFFFFF',
  textSecondary: '#CBD5E1',
  primary: '#4AE3AB',
  danger: '#FCA5A5',
};

export const HERO_GRADIENT = ['#065F46', '#12333F', '#272B63'] as const;

export const FIXED_COLORS = {
  staleHero: '#334155',
  skeleton: '#8592A640',
  switchThumb: '#FFFFFF',
  switchTrack: '#8592A680',
  shirtOutline: '#8592A6CC',
  shadow: '#02061759',
} as const;

export const BOOKING_COLORS = { yellowCards: '#FBBF24', redCards: '#EF4444' } as const;

/** Indexed by difficulty minus 1. */
export const DIFFICULTY_COLORS = [
  { background: '#047857', text: '#FFFFFF' },
  { background: '#6EE7B7', text: '#04231A' },
  { background: '#CBD5E1', text: '#0F172A' },
  { background: '#FDA4AF', text: '#4C0519' },
  { background: '#BE123C', text: '#FFFFFF' },
] as const;

export function getDifficultyColors(difficulty: number | null, palette: Palette) {
  const ratedColors = difficulty === null ? undefined : DIFFICULTY_COLORS[difficulty - 1];
  return ratedColors ?? { background: palette.surfaceVariant, text: palette.text };
}
