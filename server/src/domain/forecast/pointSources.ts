import { sumBy } from 'es-toolkit';
import type { Position, ScoringRules } from '../season.js';
import {
  addDistributions,
  buildDistribution,
  type Distribution,
  type Outcome,
} from './distribution.js';
import type { EventRates } from './eventRates.js';
import { MATCH_MINUTES } from './matchHistory.js';
import { BONUS_PARAMETERS, RATE_PARAMETERS } from './parameters.js';
import type { MinutesScenario } from './playingTime.js';

const MAX_BONUS = 3;
const NEGLIGIBLE_PROBABILITY = 1e-4;

/** What a player has done so far in a fixture. */
export interface MatchProgress {
  minutes: number;
  goalsConceded: number;
  saves: number;
  defensiveActions: number;
  bonus: number;
  fixtureMinutesLeft: number;
}

export const NO_PROGRESS: MatchProgress = {
  minutes: 0,
  goalsConceded: 0,
  saves: 0,
  defensiveActions: 0,
  bonus: 0,
  fixtureMinutesLeft: MATCH_MINUTES,
};

export interface ScoringContext {
  rules: ScoringRules;
  position: Position;
  rates: EventRates;
  progress: MatchProgress;
}

/** An event with a Poisson count, and the change in points that each count brings. */
interface PointSource {
  expectedCount: number;
  getPoints: (count: number) => number;
}

/** Points for the appearance, the clean sheet and goals conceded, which all depend on `minutes`. */
function scoreTimeOnPitch(
  { rules, position }: ScoringContext,
  minutes: number,
  goalsConceded: number,
): number {
  if (minutes === 0) {
    return 0;
  }
  const deduction =
    Math.floor(goalsConceded / rules.goalsConcededPerDeduction) *
    rules.goalsConcededPoints[position];
  if (minutes < rules.longPlayMinutes) {
    return rules.shortPlayPoints + deduction;
  }
  return (
    rules.longPlayPoints + (goalsConceded === 0 ? rules.cleanSheetPoints[position] : deduction)
  );
}

function scoreGoalsConceded(context: ScoringContext, minutes: number, count: number): number {
  const { rules, position, progress } = context;
  const finalMinutes = progress.minutes + minutes;
  const finalGoalsConceded = progress.goalsConceded + count;
  // From the 60th minute on, provisional bonus already allows for the clean sheet.
  const gainsCleanSheet =
    finalGoalsConceded === 0 &&
    finalMinutes >= rules.longPlayMinutes &&
    progress.minutes < rules.longPlayMinutes;
  return (
    scoreTimeOnPitch(context, finalMinutes, finalGoalsConceded) -
    scoreTimeOnPitch(context, progress.minutes, progress.goalsConceded) +
    (gainsCleanSheet ? BONUS_PARAMETERS.perCleanSheet[position] : 0)
  );
}

function scoreSaves({ rules, progress }: ScoringContext, count: number): number {
  const unrewardedSaves = progress.saves % rules.savesPerAward;
  return Math.floor((unrewardedSaves + count) / rules.savesPerAward) * rules.savePoints;
}

function scoreDefensiveActions(
  { rules, position, progress }: ScoringContext,
  count: number,
): number {
  const actionsNeeded = rules.defensiveActionThreshold[position] - progress.defensiveActions;
  return actionsNeeded > 0 && count >= actionsNeeded
    ? rules.defensiveContributionPoints[position]
    : 0;
}

function scoreWithBonus(count: number, points: number, expectedBonus: number): number {
  return count * points + Math.min(count * expectedBonus, MAX_BONUS);
}

function listPointSources(context: ScoringContext, minutes: number): PointSource[] {
  const { rules, position, rates, progress } = context;
  const { perGoal, perAssist, turnoverPerMatch } = BONUS_PARAMETERS;
  const matchShare = minutes / MATCH_MINUTES;
  return [
    {
      expectedCount: rates.goals * matchShare,
      getPoints: count => scoreWithBonus(count, rules.goalPoints[position], perGoal[position]),
    },
    {
      expectedCount: rates.assists * matchShare,
      getPoints: count => scoreWithBonus(count, rules.assistPoints, perAssist[position]),
    },
    {
      expectedCount: rates.goalsConceded * matchShare,
      getPoints: count => scoreGoalsConceded(context, minutes, count),
    },
    {
      expectedCount: rates.goalsConceded * RATE_PARAMETERS.ownGoalShare[position] * matchShare,
      getPoints: count => count * rules.ownGoalPoints,
    },
    {
      expectedCount: rates.saves * matchShare,
      getPoints: count => scoreSaves(context, count),
    },
    {
      expectedCount: rates.saves * RATE_PARAMETERS.penaltySavesPerSave * matchShare,
      getPoints: count => count * rules.penaltySavedPoints,
    },
    {
      expectedCount: rates.defensiveActions * matchShare,
      getPoints: count => scoreDefensiveActions(context, count),
    },
    {
      expectedCount: rates.yellowCards * matchShare,
      getPoints: count => (count > 0 ? rules.yellowCardPoints : 0),
    },
    {
      expectedCount: RATE_PARAMETERS.redCardsPerMatch * matchShare,
      getPoints: count => (count > 0 ? rules.redCardPoints : 0),
    },
    {
      expectedCount: (turnoverPerMatch * progress.fixtureMinutesLeft) / MATCH_MINUTES,
      getPoints: count => (count > 0 ? -progress.bonus : 0),
    },
  ];
}

function listOutcomes({ expectedCount, getPoints }: PointSource): Outcome[] {
  const outcomes: Outcome[] = [];
  let probability = Math.exp(-expectedCount);
  let tailProbability = 1;
  while (tailProbability - probability > NEGLIGIBLE_PROBABILITY && probability > 0) {
    outcomes.push({ points: getPoints(outcomes.length), probability });
    tailProbability -= probability;
    probability *= expectedCount / outcomes.length;
  }
  outcomes.push({ points: getPoints(outcomes.length), probability: tailProbability });
  return outcomes;
}

/** The mean of the points still to come. */
export function projectPoints(context: ScoringContext, scenarios: MinutesScenario[]): number {
  return sumBy(
    scenarios,
    ({ probability, minutes }) =>
      probability * sumBy(listPointSources(context, minutes), getMeanPoints),
  );
}

function getMeanPoints(source: PointSource): number {
  return sumBy(listOutcomes(source), ({ points, probability }) => points * probability);
}

/** The distribution of the points still to come, given `minutes` more on the pitch. */
export function projectDistribution(context: ScoringContext, minutes: number): Distribution {
  return listPointSources(context, minutes)
    .map(source => buildDistribution(listOutcomes(source)))
    .reduce(addDistributions);
}
