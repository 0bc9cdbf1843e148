import type { ScoredLineup } from '../scoring/scoredLineup.js';
import { formatCount, formatOrdinal } from '../wording.js';
import type { MatchupChange } from './matchupChange.js';

export function formatLineupScores(team: ScoredLineup, opponent: ScoredLineup): string {
  return `${team.score}–${opponent.score}`;
}

function describeLead(team: ScoredLineup, opponent: ScoredLineup): string {
  return team.score > opponent.score ? 'You lead' : 'You trail';
}

/** "You lead Gegenpressed 47–41." In a classic league, the score and the gameweek rank. */
export function describeScore({ matchup, opponentName, isPartial }: MatchupChange): string {
  const { team, opponent, gameweekRank } = matchup;
  if (isPartial) {
    return `You're on ${formatCount(team.score, 'point')}.`;
  }
  if (!opponent) {
    return `You're ${formatOrdinal(gameweekRank)} this week on ${formatCount(team.score, 'point')}.`;
  }
  const score = formatLineupScores(team, opponent);
  return team.score === opponent.score
    ? `You're level with ${opponentName} at ${score}.`
    : `${describeLead(team, opponent)} ${opponentName} ${score}.`;
}

/** "You trail 33–35 with 6 left to play." For an alert that has no room or no need for the name. */
export function describeScoreBriefly(change: MatchupChange): string {
  const { team, opponent } = change.matchup;
  if (!opponent) {
    return describeScore(change);
  }
  const lead = team.score === opponent.score ? "It's" : describeLead(team, opponent);
  const remainder = team.playersLeft > 0 ? ` with ${team.playersLeft} left to play` : '';
  return `${lead} ${formatLineupScores(team, opponent)}${remainder}.`;
}
