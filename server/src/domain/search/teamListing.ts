import type { LeagueSummary, LeagueScoring } from '../league.js';

/** A team as search shows it. */
export interface TeamListing {
  season: number;
  entryId: number;
  teamName: string;
  managerName: string;
  leagueId: number;
  leagueName: string;
  scoring: LeagueScoring;
}

export interface IndexedTeam {
  listing: TeamListing;
  teamKey: string;
  leagueKey: string;
}

export function listTeams(season: number, league: LeagueSummary): TeamListing[] {
  return league.entries.map(({ entryId, teamName, managerName }) => ({
    season,
    entryId,
    teamName,
    managerName,
    leagueId: league.id,
    leagueName: league.name,
    scoring: league.scoring,
  }));
}
