import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayedGameweek, PlayerFixture, StatLine } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { Typography } from '@ui/shared/components/display/Typography';
import { LivePill } from '@ui/shared/components/football/LivePill';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { describeOpponent, isAwaitingKickoff } from '@ui/shared/format/fixtures';
import { formatScorePair, formatSignedNumber } from '@ui/shared/format/numbers';
import { describeStat } from '@ui/shared/format/players';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';
import { formatKickoffDate } from '../format/kickoff';

interface GameweekBreakdownProps {
  played: PlayedGameweek;
  /** False for a cached or delayed copy, which must not say that a match is live. */
  isCurrent: boolean;
}

export function GameweekBreakdown({ played, isCurrent }: GameweekBreakdownProps) {
  const { t } = useTranslation(['player', 'common']);
  const { gameweek, points, fixtures } = played;

  return (
    <ListCard
      title={t('common:gameweek.long', { gameweek })}
      titleTrailing={
        !isAwaitingKickoff(played) && (
          <Typography variant="figure">{t('common:shortPoints', { count: points })}</Typography>
        )
      }
    >
      {fixtures.length === 0 && <ListRow title={t('breakdown.blank')} />}
      {fixtures.map(fixture => (
        <FixtureBreakdown key={fixture.fixtureId} fixture={fixture} isCurrent={isCurrent} />
      ))}
    </ListCard>
  );
}

function FixtureBreakdown({ fixture, isCurrent }: { fixture: PlayerFixture; isCurrent: boolean }) {
  const { t } = useTranslation('player', { keyPrefix: 'breakdown' });
  const { state, minute, goalsFor, goalsAgainst, kickoffAt, breakdown } = fixture;
  const lines = breakdown.filter(line => line.value !== 0 || line.points !== 0);
  const score =
    goalsFor !== null && goalsAgainst !== null && formatScorePair(goalsFor, goalsAgainst);

  return (
    <View style={styles.fixture}>
      <Inline accessible justify="space-between">
        <Typography variant="label" numberOfLines={1}>
          {joinDetails(describeOpponent(fixture), score)}
        </Typography>
        {state === 'live' && isCurrent && <LivePill label={t('live', { minute: minute ?? 0 })} />}
        {state !== 'live' && (
          <Typography variant="caption" color="textSecondary">
            {state === 'finished' ? t('finished') : formatKickoffDate(kickoffAt)}
          </Typography>
        )}
      </Inline>
      {lines.map((line, index) => (
        <PointsLine key={index} line={line} />
      ))}
      {lines.length === 0 && state !== 'scheduled' && (
        <Typography variant="bodySmall" color="textSecondary">
          {t(state === 'finished' ? 'didNotPlay' : 'notOnYet')}
        </Typography>
      )}
    </View>
  );
}

function PointsLine({ line }: { line: StatLine }) {
  const { t } = useTranslation(['player', 'common']);
  const label = joinPhrases(
    describeStat(line),
    line.provisional && t('breakdown.provisional'),
    t('common:points', { count: line.points }),
  );

  return (
    <Inline accessible role="group" aria-label={label}>
      <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {describeStat(line)}
      </Typography>
      {line.provisional && <Badge tone="warning" label={t('breakdown.provisional')} />}
      <Typography
        variant="figureSmall"
        color={line.points < 0 ? 'danger' : 'text'}
        style={styles.points}
      >
        {formatSignedNumber(line.points)}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({
  fixture: { gap: SPACING.xs, padding: SPACING.md },
  points: { marginLeft: 'auto' },
});
