import {
  DARK_PALETTE,
  DIFFICULTY_COLORS,
  FIXED_COLORS,
  HERO_GRADIENT,
  HERO_PALETTE,
  LIGHT_PALETTE,
  TONES,
  type Palette,
} from './palette';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

interface ColorPair {
  text: string;
  background: string;
}

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function hasLowContrast({ text, background }: ColorPair): boolean {
  const luminances = [getLuminance(text), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
}

function pairTextColors(palette: Palette, backgrounds: string[]): ColorPair[] {
  const textColors = [palette.text, palette.textSecondary, ...TONES.map(tone => palette[tone])];
  return textColors.flatMap(text => backgrounds.map(background => ({ text, background })));
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  it('meets WCAG AA for all text on screens, cards and highlighted rows', () => {
    const pairs = pairTextColors(palette, [palette.background, palette.surface, palette.highlight]);

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('meets WCAG AA for each tone on its tint', () => {
    const pairs = TONES.map(tone => ({ text: palette[tone], background: palette.tints[tone] }));

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});

it('meets WCAG AA for names and captions across the hero card', () => {
  const { text, textSecondary, primary } = HERO_PALETTE;
  const pairs = [...HERO_GRADIENT, FIXED_COLORS.staleHero].flatMap(background =>
    [text, textSecondary, primary].map(color => ({ text: color, background })),
  );

  expect(pairs.filter(hasLowContrast)).toEqual([]);
});

it('meets WCAG AA on the difficulty chips', () => {
  expect(DIFFICULTY_COLORS.filter(hasLowContrast)).toEqual([]);
});
