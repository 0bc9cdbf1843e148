import type { z } from 'zod';
import { getTeamMatchup } from '../../domain/matchup/leagueScores.js';
import { getTeamName } from '../../domain/matchup/teamName.js';
import type { Standing } from '../../domain/standings/standing.js';
import type { LeagueView } from '../../services/matchup/leagueView.js';
import type { leagueMatchSchema, standingSchema, teamScoreSchema } from '../contracts/matchup.js';

export function presentTeamScore(
  view: LeagueView,
  entryId: number,
): z.output<typeof teamScoreSchema> {
  return {
    entryId,
    teamName: getTeamName(view.leagueSnapshot.league.entries, entryId),
    score: getTeamMatchup(view.scores, entryId).team.score,
  };
}

export function presentOtherMatches(
  view: LeagueView,
  entryId: number,
): z.output<typeof leagueMatchSchema>[] {
  return view.matches
    .filter(({ entryA, entryB }) => entryA !== entryId && entryB !== entryId)
    .map(({ entryA, entryB }) => ({
      teamA: presentTeamScore(view, entryA),
      teamB: presentTeamScore(view, entryB),
    }));
}

export function presentStanding(
  view: LeagueView,
  standing: Standing,
): z.output<typeof standingSchema> {
  const teamName = getTeamName(view.leagueSnapshot.league.entries, standing.entryId);
  return { teamName, ...standing };
}
