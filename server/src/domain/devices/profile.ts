import { orderBy, partition, unionBy } from 'es-toolkit';
import type { LeagueScoring } from '../league.js';
import type { IsoInstant } from '../season.js';

export const MAX_TEAM_LINK_COUNT = 5;
export const MAX_WATCH_ITEM_COUNT = 100;

/** League ids are reissued each season, so only the pair identifies a league. */
interface LeagueReference {
  season: number;
  leagueId: number;
}

export interface TeamLink extends LeagueReference {
  id: string;
  entryId: number;
  teamName: string;
  leagueName: string;
  scoring: LeagueScoring;
  addedAt: IsoInstant;
}

export interface WatchItem extends LeagueReference {
  playerId: number;
  createdAt: IsoInstant;
}

export interface ProfileItems {
  /** Oldest first. */
  teamLinks: TeamLink[];
  watchItems: WatchItem[];
}

export function isLeagueLinked(teamLinks: TeamLink[], league: LeagueReference): boolean {
  return teamLinks.some(link => link.season === league.season && link.leagueId === league.leagueId);
}

/** The device's choice while it is linked in `season`; otherwise that season's newest link. */
export function findActiveLink<Link extends Pick<TeamLink, 'season' | 'entryId'>>(
  teamLinks: Link[],
  season: number,
  activeEntryId: number | null,
): Link | undefined {
  const currentLinks = teamLinks.filter(link => link.season === season);
  return currentLinks.find(link => link.entryId === activeEntryId) ?? currentLinks.at(-1);
}

/** Keeps the first links up to the limit, except that a later season displaces an earlier one. */
export function applyTeamLinkLimit(teamLinks: TeamLink[]) {
  const excessLinks = orderBy(teamLinks, ['season'], ['desc']).slice(MAX_TEAM_LINK_COUNT);
  const latestSeason = Math.max(...teamLinks.map(link => link.season));
  const [overflowLinks, displacedLinks] = partition(
    excessLinks,
    link => link.season === latestSeason,
  );
  const keptLinks = teamLinks.filter(link => !excessLinks.includes(link));
  return { keptLinks, overflowLinks, displacedLinks };
}

/** The union of both profiles, the account's teams first, and what did not fit. */
export function mergeProfileItems(
  account: ProfileItems,
  device: ProfileItems,
): { merged: ProfileItems; overflow: ProfileItems } {
  const { keptLinks, overflowLinks } = applyTeamLinkLimit(
    unionBy(account.teamLinks, device.teamLinks, link => `${link.season}:${link.entryId}`),
  );
  const [keptItems, excessItems] = partition(
    unionBy(
      account.watchItems,
      device.watchItems,
      item => `${item.season}:${item.leagueId}:${item.playerId}`,
    ),
    item => isLeagueLinked(keptLinks, item),
  );
  return {
    merged: { teamLinks: keptLinks, watchItems: keptItems },
    overflow: {
      teamLinks: overflowLinks,
      watchItems: excessItems.filter(item => isLeagueLinked(overflowLinks, item)),
    },
  };
}
