import { MAX_TEAM_COUNT } from '@domain/limits';
import type { TeamSearchResult } from '../api/types';
import type { AlertSettings } from '../stores/alertSettingsStore';
import { profileChangeSchema, type ProfileChange } from '../stores/pendingChangesStore';
import type { Stores } from '../stores/stores';
import { isSameTeam, type TeamKey, type TeamLink } from '../stores/teamLinksStore';
import type { WatchItem, WatchKey } from '../stores/watchlistStore';
import { applyChange, buildTeamAdditions } from './profileChanges';
import type { ProfileSync } from './profileSync';

/** The user's edits. Each takes effect at once and reaches the server when it can. */
export function createProfileActions(stores: Stores, profileSync: ProfileSync) {
  function commitChanges(...changes: ProfileChange[]): void {
    // Parsing strips the fields that callers' wider API objects would add to storage.
    for (const change of profileChangeSchema.array().parse(changes)) {
      stores.pendingChanges.setState(state => ({ changes: [...state.changes, change] }));
      applyChange(stores, change);
    }
    void profileSync.synchronize();
  }

  function getTeamLinks(): TeamLink[] {
    return stores.teamLinks.getState().teamLinks;
  }

  function activateTeam({ entryId, season }: TeamKey): void {
    stores.teamLinks.setState({ activeTeamKey: { entryId, season } });
    void profileSync.synchronize();
  }

  /** Activates the current season's team with `entryId`. Returns false if it is not connected. */
  function selectTeam(entryId: number): boolean {
    const team = getTeamLinks().find(link => link.entryId === entryId && !link.isExpired);
    if (team) {
      activateTeam(team);
    }
    return team !== undefined;
  }

  function removeTeam(team: TeamLink): void {
    commitChanges({ type: 'removeTeam', team });
  }

  function connectTeam(
    team: TeamSearchResult,
    replacedTeam?: TeamLink,
  ): 'connected' | 'limitReached' {
    const keptTeams = getTeamLinks().filter(
      link => !replacedTeam || !isSameTeam(link, replacedTeam),
    );
    const isNew = !keptTeams.some(link => isSameTeam(link, team));
    if (isNew && keptTeams.length >= MAX_TEAM_COUNT) {
      return 'limitReached';
    }
    if (replacedTeam) {
      removeTeam(replacedTeam);
    }
    if (isNew) {
      commitChanges({ type: 'addTeam', team: { ...team, isExpired: false } });
    }
    activateTeam(team);
    return 'connected';
  }

  /** Ends a sign-in that exceeded the team limit: only `keptTeams` stay connected. */
  function resolveTeamOverflow(keptTeams: TeamKey[]): void {
    const { overflowTeamLinks, overflowWatchItems } = stores.session.getState();
    const isKept = (team: TeamKey) => keptTeams.some(kept => isSameTeam(kept, team));
    const isLinked = (team: TeamKey) => getTeamLinks().some(link => isSameTeam(link, team));
    const addedTeams = overflowTeamLinks.filter(team => isKept(team) && !isLinked(team));
    // An added team can share its league, and so its watch items, with a removed one.
    const watchItems = [...stores.watchlist.getState().items, ...overflowWatchItems];

    getTeamLinks()
      .filter(team => !isKept(team))
      .forEach(removeTeam);
    commitChanges(...buildTeamAdditions(addedTeams, watchItems));
    stores.session.setState({ overflowTeamLinks: [], overflowWatchItems: [] });
  }

  return {
    synchronize: profileSync.synchronize,
    activateTeam,
    selectTeam,
    connectTeam,
    removeTeam,
    resolveTeamOverflow,
    addWatchItem: (item: WatchItem, season: number) =>
      commitChanges({ type: 'addWatchItem', item, season }),
    removeWatchItem: (item: WatchKey) => commitChanges({ type: 'removeWatchItem', item }),
    updateSettings: (patch: Partial<AlertSettings>) =>
      commitChanges({ type: 'updateSettings', patch }),
    /** Earlier pending changes still reach the account; later ones stay on this device. */
    signOut: () => commitChanges({ type: 'signOut' }),
  };
}
