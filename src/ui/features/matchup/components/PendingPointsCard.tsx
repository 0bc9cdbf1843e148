import { useTranslation } from 'react-i18next';
import type { Matchup, PendingPoints } from '@data/api/types';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import { joinPhrases } from '@ui/shared/format/text';
import { EVENT_GLYPHS } from './eventGlyphs';

function describePendingPoints({ playerName, points }: PendingPoints): string {
  return `${playerName} ${formatSignedNumber(points)}`;
}

interface PendingPointsCardProps {
  matchup: Matchup;
  onSelectPlayer: (playerId: number) => void;
}

export function PendingPointsCard({
  matchup: { pendingPoints, team },
  onSelectPlayer,
}: PendingPointsCardProps) {
  const { t } = useTranslation('matchup');
  if (pendingPoints.length === 0) {
    return null;
  }
  const bonuses = pendingPoints.filter(item => item.kind === 'bonus');
  const contributions = pendingPoints.filter(item => item.kind === 'defensiveContribution');
  const getTone = ({ entryId }: PendingPoints) =>
    entryId === team.entryId ? 'primary' : 'opponent';

  return (
    <ListCard title={t('pending.title')}>
      {contributions.map(item => (
        <ListRow
          key={item.playerId}
          title={item.playerName}
          subtitle={t('pending.defensiveContribution', {
            count: item.actionsNeeded ?? 0,
            points: formatSignedNumber(item.points),
          })}
          leading={<GlyphTile name={EVENT_GLYPHS.defensiveContribution} tone={getTone(item)} />}
          onPress={() => onSelectPlayer(item.playerId)}
        />
      ))}
      {bonuses.length > 0 && (
        <ListRow
          aria-label={joinPhrases(t('pending.bonus'), ...bonuses.map(describePendingPoints))}
          title={t('pending.bonus')}
          titleLineCount={2}
          leading={<GlyphTile name={EVENT_GLYPHS.bonus} tone="warning" />}
        >
          <Inline canWrap>
            {bonuses.map(item => (
              <Typography key={item.playerId} variant="caption" color={getTone(item)}>
                {describePendingPoints(item)}
              </Typography>
            ))}
          </Inline>
        </ListRow>
      )}
    </ListCard>
  );
}
