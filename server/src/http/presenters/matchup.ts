import { partition, round } from 'es-toolkit';
import type { z } from 'zod';
import { projectPickPoints } from '../../domain/forecast/liveForecast.js';
import { AVERAGE_ENTRY_ID } from '../../domain/league.js';
import { listMatchupLineups } from '../../domain/matchup/leagueScores.js';
import { getLiveMinute, getNextKickoff } from '../../domain/matchup/matchupClock.js';
import { listPendingPoints } from '../../domain/matchup/pendingPoints.js';
import { getWinRequirement } from '../../domain/matchup/winRequirement.js';
import { compareByPosition } from '../../domain/scoring/formation.js';
import { isLeftOut } from '../../domain/scoring/gameweekProgress.js';
import type { ScoredLineup, ScoredPick } from '../../domain/scoring/scoredLineup.js';
import type { LeagueView } from '../../services/matchup/leagueView.js';
import type { MatchupReport } from '../../services/matchup/matchupService.js';
import type { matchupSchema } from '../contracts/matchup.js';
import { presentOtherMatches, presentStanding, presentTeamScore } from './leagueTable.js';
import { presentPlayerFixtures, presentPlayerSummary } from './playerSummary.js';
import { computeRowKey, createRowCache } from './rowCache.js';

type MatchupResponse = z.output<typeof matchupSchema>;
type TeamResponse = MatchupResponse['team'];
type PickRow = TeamResponse['players'][number];

const MAX_SLOT_COUNT = 100;

const getPickRow = createRowCache<PickRow>();

// Spreads come last: on Node 20, adding keys after a leading spread is many times slower.
function presentPick(view: LeagueView, pick: ScoredPick, viaWaiver: boolean): PickRow {
  const { player, playStatus } = pick;
  return {
    slot: pick.slot,
    isCounted: pick.isCounted,
    playStatus,
    isLeftOut: isLeftOut(pick),
    minutes: pick.minutes,
    points: pick.points,
    projectedPoints:
      playStatus === 'done' ? null : round(projectPickPoints(view.liveForecast, pick), 1),
    fixtures: presentPlayerFixtures(view.season, pick, view.scores.isSettled),
    ...presentPlayerSummary(view.season, player, viaWaiver),
  };
}

function getSharedPick(view: LeagueView, entryId: number, pick: ScoredPick): PickRow {
  const { player, slot, isCounted } = pick;
  const viaWaiver = view.waiverGains.get(player.id) === entryId;
  const pickId = player.id * MAX_SLOT_COUNT + slot;
  const key = computeRowKey(pickId, isCounted, viaWaiver, view.scores.isSettled);
  // There is one live forecast per season snapshot and gameweek.
  return getPickRow(view.liveForecast, key, () => presentPick(view, pick, viaWaiver));
}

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
    players: orderedPicks.map(pick => getSharedPick(view, entryId, pick)),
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
