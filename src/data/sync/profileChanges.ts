import { readBody, type ApiClient } from '../api/apiClient';
import type { ProfileChange } from '../stores/pendingChangesStore';
import type { Stores } from '../stores/stores';
import { isSameTeam, type TeamLink } from '../stores/teamLinksStore';
import { isSameWatchItem, type WatchItem } from '../stores/watchlistStore';

function removeTeam(stores: Stores, team: TeamLink): void {
  const teamLinks = stores.teamLinks.getState().teamLinks.filter(link => !isSameTeam(link, team));
  stores.teamLinks.setState({ teamLinks });
  stores.watchlist.setState(({ items }) => ({
    items: items.filter(item => teamLinks.some(link => link.leagueId === item.leagueId)),
  }));
  stores.alertSettings.setState(({ mutedEntryIds }) => ({
    mutedEntryIds: mutedEntryIds.filter(entryId => entryId !== team.entryId),
  }));
}

export function applyChange(stores: Stores, change: ProfileChange): void {
  switch (change.type) {
    case 'addTeam':
      stores.teamLinks.setState(({ teamLinks }) => ({ teamLinks: [...teamLinks, change.team] }));
      break;
    case 'removeTeam':
      removeTeam(stores, change.team);
      break;
    case 'addWatchItem':
      stores.watchlist.setState(({ items }) => ({
        items: [...items.filter(item => !isSameWatchItem(item, change.item)), change.item],
      }));
      break;
    case 'removeWatchItem':
      stores.watchlist.setState(({ items }) => ({
        items: items.filter(item => !isSameWatchItem(item, change.item)),
      }));
      break;
    case 'updateSettings':
      stores.alertSettings.setState(change.patch);
      break;
    case 'signOut':
      stores.session.setState({ account: null });
      break;
  }
}

/** Each of these requests is idempotent, so a change can be sent again after a timeout. */
export function sendChange(api: ApiClient, change: ProfileChange): Promise<unknown> {
  switch (change.type) {
    case 'addTeam': {
      const { entryId, season } = change.team;
      return readBody(api.POST('/team-links', { body: { entryId, season } }));
    }
    case 'removeTeam': {
      const { entryId, season } = change.team;
      return readBody(api.DELETE('/team-links', { params: { query: { entryId, season } } }));
    }
    case 'addWatchItem': {
      const { leagueId, playerId } = change.item;
      return readBody(
        api.POST('/watchlist', { body: { leagueId, playerId, season: change.season } }),
      );
    }
    case 'removeWatchItem':
      return readBody(api.DELETE('/watchlist', { params: { query: change.item } }));
    case 'updateSettings':
      return readBody(api.PUT('/prefs', { body: change.patch }));
    case 'signOut':
      // The device secret identifies the session, so the discarded token is not needed.
      return readBody(api.DELETE('/auth/session'));
  }
}

/** The changes that add `teams`, each followed by the `watchItems` of its league. */
export function buildTeamAdditions(teams: TeamLink[], watchItems: WatchItem[]): ProfileChange[] {
  return teams.flatMap((team): ProfileChange[] => [
    { type: 'addTeam', team },
    ...watchItems
      .filter(item => item.leagueId === team.leagueId)
      .map((item): ProfileChange => ({ type: 'addWatchItem', item, season: team.season })),
  ]);
}

/** The changes that recreate the local profile on a new server-side device. */
export function buildProfileUpload(stores: Stores): ProfileChange[] {
  const teams = stores.teamLinks.getState().teamLinks.filter(team => !team.isExpired);
  return [
    ...buildTeamAdditions(teams, stores.watchlist.getState().items),
    { type: 'updateSettings', patch: stores.alertSettings.getState() },
  ];
}
