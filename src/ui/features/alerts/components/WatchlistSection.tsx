import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { TeamLink } from '@data/stores/teamLinksStore';
import type { WatchItem } from '@data/stores/watchlistStore';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import { WatchedPlayerRow } from './WatchedPlayerRow';

export function WatchlistSection() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const showToast = useToast();
  const { stores, profile } = useDataLayer();
  // The active team comes first, so that opening a player of its league does not switch teams.
  const teams = [useActiveTeam(), ...useTeamLinks()];
  const hasSeveralLeagues = new Set(teams.map(team => team.leagueId)).size > 1;
  const rows = useStore(stores.watchlist, state => state.items).flatMap(item => {
    const team = teams.find(({ leagueId }) => leagueId === item.leagueId);
    return team ? [{ item, team }] : [];
  });

  function openPlayer(item: WatchItem, team: TeamLink) {
    profile.activateTeam(team);
    navigation.navigate('PlayerDetail', { playerId: item.playerId });
  }

  function removePlayer(item: WatchItem, team: TeamLink) {
    profile.removeWatchItem(item);
    showToast({
      message: t('watchlist.removed', { name: item.player.name }),
      action: {
        label: t('watchlist.undo'),
        onPress: () => profile.addWatchItem(item, team.season),
      },
    });
  }

  return (
    <TitledSection title={t('watchlist.title')}>
      <ListCard>
        {rows.length === 0 && (
          <ListRow
            title={t('watchlist.emptyTitle')}
            subtitle={t('watchlist.emptyMessage')}
            leading={<GlyphTile name="star-plus-outline" tone="neutral" />}
            trailing={<Glyph name="chevron-right" />}
            onPress={() => navigation.navigate('Tabs', { screen: 'FreeAgents' })}
          />
        )}
        {rows.map(({ item, team }) => (
          <WatchedPlayerRow
            key={`${item.leagueId}:${item.playerId}`}
            item={item}
            leagueName={hasSeveralLeagues ? team.leagueName : undefined}
            onOpen={() => openPlayer(item, team)}
            onRemove={() => removePlayer(item, team)}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
