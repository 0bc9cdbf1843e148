import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { Glyph, type GlyphName } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import type { ContentColor } from '@ui/shared/theme/palette';
import { describeSubstitution, type Substitution } from '../format/lineup';

const ARROWS: Record<Substitution['kind'], { name: GlyphName; color?: ContentColor }> = {
  cameOn: { name: 'arrow-up-bold', color: 'primary' },
  cameOnForNow: { name: 'arrow-up-bold', color: 'primary' },
  wentOff: { name: 'arrow-down-bold', color: 'danger' },
  provisional: { name: 'swap-vertical' },
};

interface SubstitutionLineProps {
  substitution: Substitution;
  /** The player is flagged or was left out. */
  isAtRisk: boolean;
  isMirrored: boolean;
}

export function SubstitutionLine({ substitution, isAtRisk, isMirrored }: SubstitutionLineProps) {
  const color = isAtRisk && substitution.kind === 'provisional' ? 'warning' : 'textSecondary';

  return (
    <Inline gap="xxs" isReversed={isMirrored}>
      <Animated.View key={substitution.kind} entering={isMirrored ? FadeInRight : FadeInLeft}>
        <Glyph size={12} color={color} {...ARROWS[substitution.kind]} />
      </Animated.View>
      <Typography
        variant="footnote"
        color={color}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={3}
      >
        {describeSubstitution(substitution)}
      </Typography>
    </Inline>
  );
}
