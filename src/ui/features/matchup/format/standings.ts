import type { Matchup, Standing } from '@data/api/types';

export function findOwnStanding({ standings, team }: Matchup): Standing | undefined {
  return standings.find(standing => standing.entryId === team.entryId);
}

export function hasProjectedStandings({ state, isSettled }: Matchup): boolean {
  return state !== 'upcoming' && !isSettled;
}
