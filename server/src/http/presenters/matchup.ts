import { partition } from 'es-toolkit';
import type { z } from 'zod';
import { AVERAGE_ENTRY_ID } from '../../domain/league.js';
import { listMatchupLineups } from '../../domain/matchup/leagueScores.js';
import { getLiveMinute, getNextKickoff } from '../../domain/matchup/matchupClock.js';
import { listPendingPoints } from '../../domain/matchup/pendingPoints.js';
import { getWinRequirement } from '../../domain/matchup/winRequirement.js';
import { compareByPosition } from '../../domain/scoring/formation.js';
import type { ScoredLineup } from '../../domain/scoring/scoredLineup.js';
import type { LeagueView } from '../../services/matchup/leagueView.js';
import type { MatchupReport } from '../../services/matchup/matchupService.js';
import type { matchupSchema } from '../contracts/matchup.js';
import { presentOtherMatches, presentStanding, presentTeamScore } from './leagueTable.js';
import { presentPicks } from './picks.js';

type MatchupResponse = z.output<typeof matchupSchema>;
type TeamResponse = MatchupResponse['team'];

function presentTeam(
  view: LeagueView,
  { entryId, playersLeft, picks, autoSubs }: ScoredLineup,
  projectedScore: number | null,
): TeamResponse {
  const entry = view.leagueSnapshot.league.entries.find(item => item.entryId === entryId);
  const [eleven, bench] = partition(picks, pick => pick.isCounted);
  const orderedPicks = [...eleven.sort(compareByPosition), ...bench];
  return {
    managerName: entry?.managerName ?? '',
    isAverage: entryId === AVERAGE_ENTRY_ID,
    projectedScore,
    playersLeft,
    players: presentPicks(view, entryId, orderedPicks),
    autoSubs,
    ...presentTeamScore(view, entryId),
  };
}

/** The fields that the matchup and its review share. */
export function presentOutcome({ updatedAt, view, matchup }: MatchupReport) {
  const { league } = view.leagueSnapshot;
  return {
    updatedAt,
    leagueId: league.id,
    leagueName: league.name,
    scoring: league.scoring,
    gameweek: view.gameweek,
    isSettled: view.scores.isSettled,
    result: matchup.result,
    otherMatches: presentOtherMatches(view, matchup.team.entryId),
    standings: view.standings.map(standing => presentStanding(view, standing)),
  };
}

export function presentMatchup(report: MatchupReport): MatchupResponse {
  const { deadlineAt, view, matchup } = report;
  const { season, calendar, progress, scores } = view;
  const { team, opponent, state } = matchup;
  const lineups = listMatchupLineups(matchup);
  const forecast = team.picks.length > 0 ? view.forecastMatchup(matchup) : null;
  const projection = state === 'final' ? null : forecast;
  return {
    season: season.season,
    seasonPhase: calendar.seasonPhase,
    firstGameweek: calendar.firstGameweek,
    defaultGameweek: calendar.defaultGameweek,
    deadlineAt,
    state,
    isExpectedLineup: view.isExpectedLineup,
    hasLiveFixture: progress.fixtures.some(fixture => fixture.state === 'live'),
    liveMinute: getLiveMinute(lineups),
    nextKickoffAt: getNextKickoff(progress.fixtures),
    team: presentTeam(view, team, projection?.teamScore ?? null),
    opponent: opponent && presentTeam(view, opponent, projection?.opponentScore ?? null),
    winChance: forecast?.winChance ?? null,
    requirement: getWinRequirement(matchup),
    pendingPoints: scores.isSettled ? [] : listPendingPoints(lineups, season.rules),
    ...presentOutcome(report),
  };
}
