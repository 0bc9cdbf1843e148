import { sumBy } from 'es-toolkit';
import { type Position, POSITIONS } from '../season.js';
import type { PlayerAttributes } from './forecastInput.js';
import type { MatchRecord } from './matchHistory.js';
import { MINUTES_PARAMETERS } from './parameters.js';
import type { SquadRole } from './squadRole.js';
import { countWithDecay, scaleOdds, shrinkRate, sumWithDecay } from './statistics.js';

interface Candidate {
  player: PlayerAttributes;
  history: readonly MatchRecord[];
  role: SquadRole;
  availability: number;
}

function countRecentStarts(candidates: readonly Candidate[]): number {
  return sumBy(candidates, ({ history }) =>
    sumWithDecay(history, MINUTES_PARAMETERS.formationDecayPerMatch, match =>
      Number(match.isStart),
    ),
  );
}

/** Above 1 when the club's available players would give the position fewer starters than usual. */
function computeShortage(
  position: Position,
  rivals: readonly Candidate[],
  recentMatchCount: number,
): number {
  const { priorStarterCount, formationPriorWeight, shortagePriorWeight } = MINUTES_PARAMETERS;
  const usualStarterCount = shrinkRate(countRecentStarts(rivals), recentMatchCount, {
    mean: priorStarterCount[position],
    weight: formationPriorWeight,
  });
  const predictedStarterCount = sumBy(
    rivals,
    ({ role, availability }) => availability * role.startProbability,
  );
  return shrinkRate(usualStarterCount, predictedStarterCount, {
    mean: 1,
    weight: shortagePriorWeight,
  });
}

/** Raises the start odds of a club's players when a rival is out, and lowers them when he returns. */
export function adjustForCompetition<Member extends Candidate>(squad: readonly Member[]): Member[] {
  const matchCount = Math.max(0, ...squad.map(({ history }) => history.length));
  const recentMatchCount = countWithDecay(matchCount, MINUTES_PARAMETERS.formationDecayPerMatch);
  return POSITIONS.flatMap(position => {
    const rivals = squad.filter(({ player }) => player.position === position);
    const oddsFactor =
      computeShortage(position, rivals, recentMatchCount) **
      MINUTES_PARAMETERS.shortageExponent[position];
    return rivals.map(member => ({
      ...member,
      role: {
        ...member.role,
        startProbability: scaleOdds(member.role.startProbability, oddsFactor),
      },
    }));
  });
}
