import { useTranslation } from 'react-i18next';
import type { ListedPlayer } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { RowFigure } from '@ui/shared/components/display/RowFigure';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatMetric, hasForecast } from '@ui/shared/format/playerMetrics';
import { describePlayer } from '@ui/shared/format/players';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';

export function CandidateRow({ player, onPress }: { player: ListedPlayer; onPress: () => void }) {
  const { t } = useTranslation(['compare', 'player', 'freeAgents']);
  const metric = hasForecast(player) ? 'projected' : 'points';
  const caption = t(`player:metrics.${metric}`);
  const figure = formatMetric(player, metric);
  const details = [
    player.clubShortName,
    player.position,
    t('freeAgents:form', { form: formatMetric(player, 'form') }),
  ];

  return (
    <ListRow
      aria-label={joinPhrases(
        t('picker.choose', { name: describePlayer(player) }),
        ...details,
        player.isLocked && t('player:ownership.locked'),
        `${caption} ${figure}`,
      )}
      title={player.name}
      titleTrailing={
        <>
          <PlayerBadges player={player} />
          {player.isLocked && <Glyph name="lock" size={14} />}
        </>
      }
      subtitle={joinDetails(...details)}
      leading={<ClubShirt clubShortName={player.clubShortName} size={32} />}
      trailing={<RowFigure value={figure} caption={caption} />}
      onPress={onPress}
    />
  );
}
