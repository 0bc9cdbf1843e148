import { meanBy } from 'es-toolkit';
import { ApplicationError } from '../errors.js';
import { AVERAGE_ENTRY_ID, type LeagueMatch, type Lineup } from '../league.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import { isLineupComplete, scoreLineup } from '../scoring/scoreLineup.js';
import { getPointsRank } from '../standings/ranking.js';

export const MATCHUP_STATES = ['upcoming', 'live', 'final'] as const;
type MatchupState = (typeof MATCHUP_STATES)[number];

export type MatchResult = 'W' | 'D' | 'L';

/** One gameweek from the side of `team`. */
export interface TeamMatchup {
  team: ScoredLineup;
  /** Null in a classic league. The league average is a lineup without picks. */
  opponent: ScoredLineup | null;
  state: MatchupState;
  /** Null without an opponent, and before the gameweek's first kickoff. */
  result: MatchResult | null;
  gameweekRank: number;
}

export interface LeagueScores {
  gameweek: number;
  hasStarted: boolean;
  /** True when every sub and score is the official one. */
  isSettled: boolean;
  /** The real teams, without the league average. */
  lineups: ScoredLineup[];
  matchupByEntryId: ReadonlyMap<number, TeamMatchup>;
}

export interface ScoringInput {
  /** The matches of this gameweek only; empty in a classic league. */
  matches: readonly LeagueMatch[];
  /** One for every real team. */
  lineups: readonly Lineup[];
}

export function getMatchResult(score: number, opponentScore: number): MatchResult {
  if (score === opponentScore) {
    return 'D';
  }
  return score > opponentScore ? 'W' : 'L';
}

export function listMatchupLineups({ team, opponent }: TeamMatchup): ScoredLineup[] {
  return opponent ? [team, opponent] : [team];
}

export function findMatch(
  matches: readonly LeagueMatch[],
  entryId: number,
): LeagueMatch | undefined {
  return matches.find(match => match.entryA === entryId || match.entryB === entryId);
}

function applyOfficialScore(lineup: ScoredLineup, matches: readonly LeagueMatch[]): ScoredLineup {
  const match = findMatch(matches, lineup.entryId);
  if (!match) {
    return lineup;
  }
  return { ...lineup, score: match.entryA === lineup.entryId ? match.scoreA : match.scoreB };
}

function createAverageLineup(lineups: readonly ScoredLineup[]): ScoredLineup {
  return {
    entryId: AVERAGE_ENTRY_ID,
    score: Math.floor(meanBy(lineups, lineup => lineup.score)),
    playersLeft: Math.ceil(meanBy(lineups, lineup => lineup.playersLeft)),
    picks: [],
    autoSubs: [],
  };
}

function findOpponent(
  { entryId }: ScoredLineup,
  teams: readonly ScoredLineup[],
  matches: readonly LeagueMatch[],
): ScoredLineup | null {
  const match = findMatch(matches, entryId);
  const opponentEntryId = match?.entryA === entryId ? match.entryB : match?.entryA;
  return teams.find(team => team.entryId === opponentEntryId) ?? null;
}

/** The lineups that decide a matchup. A classic rank and the league average depend on all of them. */
function listDecidingLineups(
  { team, opponent }: Pick<TeamMatchup, 'team' | 'opponent'>,
  lineups: readonly ScoredLineup[],
): readonly ScoredLineup[] {
  if (!opponent || team.entryId === AVERAGE_ENTRY_ID || opponent.entryId === AVERAGE_ENTRY_ID) {
    return lineups;
  }
  return [team, opponent];
}

export function scoreLeague(
  { matches, lineups }: ScoringInput,
  progress: GameweekProgress,
): LeagueScores {
  const isSettled =
    progress.isSettled &&
    lineups.every(lineup => lineup.officialSubs !== null) &&
    matches.every(match => match.isFinished);
  // A gameweek in which every fixture was postponed settles without a kickoff.
  const hasStarted = progress.hasStarted || isSettled;
  const officialMatches = isSettled ? matches : [];

  const realTeams = lineups.map(lineup =>
    applyOfficialScore(scoreLineup(lineup, progress), officialMatches),
  );
  const teams = findMatch(matches, AVERAGE_ENTRY_ID)
    ? [...realTeams, applyOfficialScore(createAverageLineup(realTeams), officialMatches)]
    : realTeams;
  const realScores = realTeams.map(team => team.score);

  function createMatchup(team: ScoredLineup): TeamMatchup {
    const opponent = findOpponent(team, teams, matches);
    const gameweekRank = getPointsRank(team.score, realScores);
    if (!hasStarted) {
      return { team, opponent, state: 'upcoming', result: null, gameweekRank };
    }
    const isFullTime =
      isSettled || listDecidingLineups({ team, opponent }, realTeams).every(isLineupComplete);
    const result = opponent && getMatchResult(team.score, opponent.score);
    return { team, opponent, state: isFullTime ? 'final' : 'live', result, gameweekRank };
  }

  return {
    gameweek: progress.gameweek,
    hasStarted,
    isSettled,
    lineups: realTeams,
    matchupByEntryId: new Map(teams.map(team => [team.entryId, createMatchup(team)])),
  };
}

/** The part of a league's gameweek that the scores in `entryId`'s matchup depend on. */
export function narrowToMatchup({ matches, lineups }: ScoringInput, entryId: number): ScoringInput {
  const match = findMatch(matches, entryId);
  const entryIds = match ? [match.entryA, match.entryB] : [entryId];
  return {
    matches: match ? [match] : [],
    lineups: entryIds.includes(AVERAGE_ENTRY_ID)
      ? lineups
      : lineups.filter(lineup => entryIds.includes(lineup.entryId)),
  };
}

export function getTeamMatchup(scores: LeagueScores, entryId: number): TeamMatchup {
  const matchup = scores.matchupByEntryId.get(entryId);
  if (!matchup) {
    throw new ApplicationError(
      'teamNotFound',
      `Entry ${entryId} has no lineup in gameweek ${scores.gameweek}`,
    );
  }
  return matchup;
}
