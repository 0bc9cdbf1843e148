import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TeamLink } from '@data/stores/teamLinksStore';
import type { WatchItem } from '@data/stores/watchlistStore';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useWatchlistByLeague } from '../hooks/useWatchlistByLeague';
import { WatchedPlayerRow } from './WatchedPlayerRow';

export function WatchlistSection() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const showToast = useToast();
  const { profile } = useDataLayer();
  const leagues = useWatchlistByLeague();
  const watchedLeagues = leagues.filter(({ items }) => items.length > 0);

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
      {watchedLeagues.length === 0 && (
        <ListCard>
          <ListRow
            title={t('watchlist.emptyTitle')}
            subtitle={t('watchlist.emptyMessage')}
            leading={<GlyphTile name="star-plus-outline" tone="neutral" />}
            trailing={<Glyph name="chevron-right" />}
            onPress={() => navigation.navigate('Tabs', { screen: 'FreeAgents' })}
          />
        </ListCard>
      )}
      {watchedLeagues.map(({ team, items }) => (
        <ListCard key={team.leagueId} title={leagues.length > 1 ? team.leagueName : undefined}>
          {items.map(item => (
            <WatchedPlayerRow
              key={item.playerId}
              item={item}
              onOpen={() => openPlayer(item, team)}
              onRemove={() => removePlayer(item, team)}
            />
          ))}
        </ListCard>
      ))}
    </TitledSection>
  );
}
