import { useTranslation } from 'react-i18next';
import type { WatchItem } from '@data/stores/watchlistStore';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { describePlayer } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';

interface WatchedPlayerRowProps {
  item: WatchItem;
  onOpen: () => void;
  onRemove: () => void;
}

export function WatchedPlayerRow({ item, onOpen, onRemove }: WatchedPlayerRowProps) {
  const { t } = useTranslation(['alerts', 'player']);
  const { player, ownerTeamName, isLocked } = item;
  const availability = t(isLocked ? 'player:ownership.locked' : 'player:ownership.free');
  const ownership =
    ownerTeamName === null
      ? availability
      : t('player:ownership.rival', { teamName: ownerTeamName });

  return (
    <ListRow
      title={player.name}
      titleTrailing={<PlayerBadges player={player} />}
      subtitle={ownership}
      aria-label={joinPhrases(describePlayer(player), ownership)}
      leading={<ClubShirt clubShortName={player.clubShortName} size={32} />}
      onPress={onOpen}
      action={
        <GlyphButton
          glyph="close"
          size={22}
          color="textSecondary"
          aria-label={t('watchlist.remove', { name: player.name })}
          onPress={onRemove}
        />
      }
    />
  );
}
