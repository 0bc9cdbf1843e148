import { AVERAGE_ENTRY_ID } from '../league.js';
import { listRemainingPicks } from '../scoring/scoreLineup.js';
import type { TeamMatchup } from './leagueScores.js';

/** The most players, over both teams, that one sentence can name. */
const MAX_REMAINING_PLAYERS = 4;

export interface WinRequirement {
  kind: 'chasing' | 'defending';
  /** Net points that the side behind or level needs to win. */
  points: number;
  teamPlayerNames: string[];
  opponentPlayerNames: string[];
}

/** Null unless the result depends only on the further points of a few players. */
export function getWinRequirement({ team, opponent, state }: TeamMatchup): WinRequirement | null {
  if (state !== 'live' || !opponent || opponent.entryId === AVERAGE_ENTRY_ID) {
    return null;
  }
  const teamPicks = listRemainingPicks(team);
  const opponentPicks = listRemainingPicks(opponent);
  const canSubChange = [...team.autoSubs, ...opponent.autoSubs].some(sub => sub.canChange);
  if (canSubChange || teamPicks.length + opponentPicks.length > MAX_REMAINING_PLAYERS) {
    return null;
  }
  return {
    kind: team.score > opponent.score ? 'defending' : 'chasing',
    points: Math.abs(team.score - opponent.score) + 1,
    teamPlayerNames: teamPicks.map(pick => pick.player.name),
    opponentPlayerNames: opponentPicks.map(pick => pick.player.name),
  };
}
