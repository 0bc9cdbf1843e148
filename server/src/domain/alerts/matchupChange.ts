import type { LiveUpdatedEvent } from '../feedEvents.js';
import { AVERAGE_ENTRY_ID, type LeagueEntry, type LeagueGameweek } from '../league.js';
import type { TeamMatchup } from '../matchup/leagueScores.js';
import { createMatchupLookup } from '../matchup/matchupLookup.js';
import { getTeamName } from '../matchup/teamName.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import { scoreLineup } from '../scoring/scoreLineup.js';
import type { SeasonSnapshot } from '../season.js';

/** One poll, with the gameweek as it stood before and after it. */
export interface LiveUpdate {
  season: SeasonSnapshot;
  event: LiveUpdatedEvent;
  previousProgress: GameweekProgress;
  progress: GameweekProgress;
}

/** A followed team's matchup after a poll or after settlement. */
export interface MatchupChange {
  gameweek: number;
  matchup: TeamMatchup;
  /** Most alerts do not need the earlier state, so it is scored on demand. */
  getPreviousMatchup: () => TeamMatchup;
  /** As it reads inside a sentence. Unused in a classic league. */
  opponentName: string;
  teamCount: number;
  /** True once bonus points and auto-subs can no longer change. */
  isSettled: boolean;
  /** True while a lineup that decides the matchup is not stored. `matchup` then holds the team alone. */
  isPartial: boolean;
}

interface LeagueState {
  league: LeagueGameweek;
  progress: GameweekProgress;
}

function scoreTeamAlone(
  { league, progress }: LeagueState,
  entryId: number,
): TeamMatchup | undefined {
  const lineup = league.lineups.get(entryId);
  const team = lineup && scoreLineup(lineup, progress);
  return team && { team, opponent: null, state: 'live', result: null, gameweekRank: 1 };
}

function getOpponentName({ opponent }: TeamMatchup, entries: readonly LeagueEntry[]): string {
  const entryId = opponent?.entryId ?? AVERAGE_ENTRY_ID;
  return entryId === AVERAGE_ENTRY_ID ? 'the league average' : getTeamName(entries, entryId);
}

/** The lookup returns undefined for an entry whose own lineup is not stored. */
export function createChangeLookup(previous: LeagueState, current: LeagueState) {
  const { entries } = current.league.league;
  const findPrevious = createMatchupLookup(previous.league, previous.progress);
  const findCurrent = createMatchupLookup(current.league, current.progress);

  return (entryId: number): MatchupChange | undefined => {
    const wholeMatchup = findCurrent(entryId)?.matchup;
    const matchup = wholeMatchup ?? scoreTeamAlone(current, entryId);
    if (!matchup) {
      return undefined;
    }
    return {
      gameweek: current.progress.gameweek,
      matchup,
      getPreviousMatchup: () =>
        findPrevious(entryId)?.matchup ?? scoreTeamAlone(previous, entryId) ?? matchup,
      opponentName: getOpponentName(matchup, entries),
      teamCount: entries.length,
      isSettled: current.progress.isSettled,
      isPartial: wholeMatchup === undefined,
    };
  };
}
