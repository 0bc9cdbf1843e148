import { useTranslation } from 'react-i18next';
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
  awaitingSubstitute: { name: 'swap-vertical' },
};

interface SubstitutionLineProps {
  substitution: Substitution;
  /** The player is flagged or was left out. */
  isAtRisk: boolean;
  isMirrored: boolean;
  isFullWidth: boolean;
}

export function SubstitutionLine({
  substitution,
  isAtRisk,
  isMirrored,
  isFullWidth,
}: SubstitutionLineProps) {
  const { t } = useTranslation('matchup');
  const { kind, partnerName } = substitution;
  const isProvisional = kind === 'provisional' || kind === 'awaitingSubstitute';
  const color = isAtRisk && isProvisional ? 'warning' : 'textSecondary';
  // Half a row holds a provisional sentence only in its short form, with no arrow.
  const isShort = isProvisional && !isFullWidth;

  return (
    <Inline gap="xxs" isReversed={isMirrored}>
      {!isShort && (
        <Animated.View key={kind} entering={isMirrored ? FadeInRight : FadeInLeft}>
          <Glyph size={12} color={color} {...ARROWS[kind]} />
        </Animated.View>
      )}
      <Typography
        variant="footnote"
        color={color}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={3}
      >
        {isShort && kind === 'provisional'
          ? t('substitution.provisionalShort', { name: partnerName })
          : describeSubstitution(substitution)}
      </Typography>
    </Inline>
  );
}
