import { maxBy } from 'es-toolkit';
import { getReviewLink } from '../deepLinks.js';
import { getMatchResult, type TeamMatchup } from '../matchup/leagueScores.js';
import { formatCount, formatOrdinal } from '../wording.js';
import type { MatchupChange } from './matchupChange.js';
import { formatLineupScores } from './scoreWording.js';
import { identifyCorrection, type AlertIdentity, type TeamAlert } from './teamAlert.js';

const VERB_BY_RESULT = { W: 'beat', D: 'drew with', L: 'lost to' } as const;

/** The result in head-to-head, and the gameweek rank in classic. */
function getOutcome({ result, gameweekRank }: TeamMatchup) {
  return result ?? gameweekRank;
}

function describeOutcome({ matchup, opponentName, teamCount }: MatchupChange): string {
  const { team, opponent, gameweekRank } = matchup;
  if (!opponent) {
    return `${formatOrdinal(gameweekRank)} of ${teamCount} this week with ${formatCount(team.score, 'point')}`;
  }
  const verb = VERB_BY_RESULT[getMatchResult(team.score, opponent.score)];
  return `you ${verb} ${opponentName} ${formatLineupScores(team, opponent)}`;
}

/** The result when the matchup reaches full time, and a correction if it changes afterwards. */
export function listFullTimeAlerts(change: MatchupChange): TeamAlert[] {
  const { gameweek, matchup, isSettled } = change;
  if (matchup.state !== 'final') {
    return [];
  }
  const { entryId, picks } = matchup.team;
  const previous = change.getPreviousMatchup();
  const isCorrection = previous.state === 'final';
  const topPick = maxBy(
    picks.filter(pick => pick.isCounted),
    pick => pick.points,
  );
  if (!topPick || (isCorrection && getOutcome(previous) === getOutcome(matchup))) {
    return [];
  }
  const identity: AlertIdentity = { kind: 'fullTime', eventKey: `${gameweek}:${entryId}` };
  const summary = isCorrection
    ? 'Points were revised after the final whistle.'
    : `${topPick.player.name} top-scored with ${topPick.points}.`;
  return [
    {
      title: `${isCorrection ? 'Result changed' : 'Full time'}: ${describeOutcome(change)}`,
      body: isSettled ? summary : `${summary} Provisional until bonus is confirmed.`,
      playerIds: [],
      link: getReviewLink(entryId, gameweek),
      ...(isCorrection ? identifyCorrection(identity) : identity),
    },
  ];
}
