import { useTranslation } from 'react-i18next';
import type { Matchup } from '@data/api/types';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import { joinPhrases } from '@ui/shared/format/text';
import { EVENT_GLYPHS } from './eventGlyphs';

interface PendingPointsCardProps {
  matchup: Matchup;
  onSelectPlayer: (playerId: number) => void;
}

export function PendingPointsCard({
  matchup: { pendingPoints, team },
  onSelectPlayer,
}: PendingPointsCardProps) {
  const { t } = useTranslation(['matchup', 'common']);
  if (pendingPoints.length === 0) {
    return null;
  }

  return (
    <ListCard title={t('pending.title')}>
      {pendingPoints.map(({ kind, entryId, playerId, playerName, points, actionsNeeded }) => {
        const tone = entryId === team.entryId ? 'primary' : 'opponent';
        const reason = t(`pending.${kind}`, { count: actionsNeeded ?? 0 });
        return (
          <ListRow
            key={`${kind}:${playerId}`}
            aria-label={joinPhrases(playerName, reason, t('common:points', { count: points }))}
            title={playerName}
            subtitle={reason}
            leading={<GlyphTile name={EVENT_GLYPHS[kind]} tone={tone} />}
            trailing={
              <Typography variant="figureSmall" color={tone}>
                {formatSignedNumber(points)}
              </Typography>
            }
            onPress={() => onSelectPlayer(playerId)}
          />
        );
      })}
    </ListCard>
  );
}
