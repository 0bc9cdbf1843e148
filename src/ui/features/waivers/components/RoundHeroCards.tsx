import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WaiverRound } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { LabelledFigure } from '@ui/shared/components/display/LabelledFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { Pulse } from '@ui/shared/components/feedback/Pulse';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatDateTime, formatNearbyTime, formatWeekdayTime } from '@ui/shared/format/dates';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { joinDetails, joinPhrases, MISSING_VALUE, preventLineBreaks } from '@ui/shared/format/text';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { SPACING } from '@ui/shared/theme/tokens';
import { splitCountdown } from '../format/countdown';

export interface RoundHeroProps {
  round: WaiverRound;
  isStale: boolean;
}

export function CountdownCard({
  round,
  isStale,
  remainingMs,
}: RoundHeroProps & { remainingMs: number }) {
  const { t } = useTranslation('waivers', { keyPrefix: 'countdown' });
  const { entryId } = useActiveTeam();
  const { teams, waiversAt } = round;
  const waiverPick = teams.find(team => team.entryId === entryId)?.waiverPick ?? null;
  const order =
    waiverPick !== null && t('order', { pick: formatOrdinal(waiverPick), teamCount: teams.length });
  const deadline = formatDateTime(waiversAt);
  const parts = splitCountdown(remainingMs);
  const spokenParts = parts.map(({ unit, count }) => `${count} ${t(unit, { count })}`);

  return (
    <HeroCard
      accessible
      role="timer"
      aria-label={joinPhrases(t('title'), ...spokenParts, deadline, order)}
      isStale={isStale}
      style={styles.centered}
    >
      <Typography variant="overline" color="textSecondary">
        {t('title')}
      </Typography>
      <Inline aria-hidden style={styles.countdown}>
        {parts.map(({ unit, count }) => (
          <LabelledFigure
            key={unit}
            variant="score"
            value={unit === 'days' ? count : String(count).padStart(2, '0')}
            label={t(unit, { count })}
          />
        ))}
      </Inline>
      <Typography variant="labelSmall" align="center">
        {joinDetails(deadline, order && preventLineBreaks(order))}
      </Typography>
    </HeroCard>
  );
}

export function ProcessingCard({ round, isStale }: RoundHeroProps) {
  const { t } = useTranslation('waivers', { keyPrefix: 'processing' });

  return (
    <HeroCard
      accessible
      aria-live="polite"
      isStale={isStale}
      style={[styles.centered, styles.spaced]}
    >
      <Pulse>
        <Glyph name="timer-sand" size={40} color="primary" />
      </Pulse>
      <Typography variant="heading" align="center">
        {t('title')}
      </Typography>
      <Typography variant="bodySmall" color="textSecondary" align="center">
        {t('message', { time: formatWeekdayTime(round.waiversAt) })}
      </Typography>
    </HeroCard>
  );
}

export function ProcessedCard({ round, isStale }: RoundHeroProps) {
  const { t } = useTranslation('waivers', { keyPrefix: 'processed' });
  const { entryId } = useActiveTeam();
  const { getCurrentTime } = useDataLayer().services;
  const ownClaims = round.claims.filter(claim => claim.entryId === entryId);
  const claimCount = ownClaims.length;
  const wonCount = ownClaims.filter(claim => claim.result === 'success').length;

  return (
    <HeroCard isStale={isStale} style={styles.spaced}>
      <Inline gap="xs" justify="space-between" canWrap>
        <Inline gap="xs">
          <Glyph name="check-circle" size={16} color="primary" />
          <Typography variant="label">
            {t('title', { time: formatNearbyTime(round.waiversAt, getCurrentTime()) })}
          </Typography>
        </Inline>
        {round.isFreeAgencyOpen && (
          <Typography variant="caption" color="textSecondary">
            {t('freeAgency', { time: formatWeekdayTime(round.deadlineAt) })}
          </Typography>
        )}
      </Inline>
      {round.claims.length > 0 && (
        <Inline>
          <LabelledFigure value={round.claims.length} label={t('claims')} />
          <LabelledFigure value={round.contestedPicks.length} label={t('contested')} />
          <LabelledFigure
            value={claimCount > 0 ? t('ratio', { wonCount, claimCount }) : MISSING_VALUE}
            color={wonCount > 0 ? 'primary' : 'text'}
            label={t('ownWins')}
          />
        </Inline>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  spaced: { gap: SPACING.sm },
  countdown: { width: '100%', maxWidth: 280, marginBottom: SPACING.md },
});
