import { groupBy, mean, meanBy, sumBy } from 'es-toolkit';
import { getOpponentClubId } from '../fixtureClubs.js';
import type { ForecastInput, GameweekResults, ScheduledFixture } from './forecastInput.js';
import { GOALS_PARAMETERS } from './parameters.js';
import { shrinkRate } from './statistics.js';

const FIT_ITERATION_COUNT = 5;

/** Multipliers of the goals that a club scores and concedes; 1 is the league average. */
interface ClubStrength {
  attack: number;
  defence: number;
}

const AVERAGE_STRENGTH: ClubStrength = { attack: 1, defence: 1 };

export interface GoalsModel {
  goalsPerMatch: number;
  strengthByClubId: ReadonlyMap<number, ClubStrength>;
}

export interface ExpectedGoals {
  scored: number;
  conceded: number;
}

type Pairing = Pick<ScheduledFixture, 'homeClubId' | 'awayClubId'>;

/** What one club created in one finished fixture. */
interface AttackObservation {
  fixture: Pairing;
  clubId: number;
  goals: number;
  weight: number;
}

function getStrength(model: GoalsModel, clubId: number): ClubStrength {
  return model.strengthByClubId.get(clubId) ?? AVERAGE_STRENGTH;
}

function predictGoalsScored(model: GoalsModel, fixture: Pairing, clubId: number): number {
  const { homeFactor } = GOALS_PARAMETERS;
  const venueFactor = fixture.homeClubId === clubId ? homeFactor : 1 / homeFactor;
  const { attack } = getStrength(model, clubId);
  const { defence } = getStrength(model, getOpponentClubId(fixture, clubId));
  return model.goalsPerMatch * venueFactor * attack * defence;
}

export function predictGoals(model: GoalsModel, fixture: Pairing, clubId: number): ExpectedGoals {
  return {
    scored: predictGoalsScored(model, fixture, clubId),
    conceded: predictGoalsScored(model, fixture, getOpponentClubId(fixture, clubId)),
  };
}

/** Against an average opponent at a neutral venue. */
export function predictTypicalGoals(model: GoalsModel, clubId: number): ExpectedGoals {
  const { attack, defence } = getStrength(model, clubId);
  return { scored: model.goalsPerMatch * attack, conceded: model.goalsPerMatch * defence };
}

/** The latest official difficulty of facing the club, averaged over home and away. */
function findDifficulty(schedule: ScheduledFixture[], clubId: number): number | null {
  const rated = schedule.filter(fixture => fixture.homeDifficulty !== null);
  const difficulties = [
    rated.findLast(fixture => fixture.homeClubId === clubId)?.awayDifficulty,
    rated.findLast(fixture => fixture.awayClubId === clubId)?.homeDifficulty,
  ].filter(difficulty => typeof difficulty === 'number');
  return difficulties.length > 0 ? mean(difficulties) : null;
}

function buildPriorModel({ clubs, schedule }: ForecastInput): GoalsModel {
  const { priorGoalsPerMatch, attackPerDifficulty, defencePerDifficulty } = GOALS_PARAMETERS;
  const ratings = [...clubs.keys()].flatMap(clubId => {
    const difficulty = findDifficulty(schedule, clubId);
    return difficulty === null ? [] : [{ clubId, difficulty }];
  });
  const meanDifficulty = meanBy(ratings, rating => rating.difficulty);
  const strengthByClubId = new Map<number, ClubStrength>();
  for (const { clubId, difficulty } of ratings) {
    strengthByClubId.set(clubId, {
      attack: Math.exp(attackPerDifficulty * (difficulty - meanDifficulty)),
      defence: Math.exp(defencePerDifficulty * (meanDifficulty - difficulty)),
    });
  }
  return { goalsPerMatch: priorGoalsPerMatch, strengthByClubId };
}

function listObservations({ age, fixtures, playerStats }: GameweekResults): AttackObservation[] {
  const { expectedGoalsWeight, decayPerGameweek } = GOALS_PARAMETERS;
  const statsByClubId = groupBy([...playerStats.values()], stats => stats.clubId);

  function observeAttack(fixture: Pairing, clubId: number, goals: number): AttackObservation {
    // Expected goals come per gameweek, so the two fixtures of a double share them equally.
    const expectedGoals = sumBy(
      statsByClubId[clubId] ?? [],
      stats => stats.expectedGoals / Math.max(stats.fixtures.length, 1),
    );
    const blendWeight = expectedGoals > 0 ? expectedGoalsWeight : 0;
    return {
      fixture,
      clubId,
      goals: blendWeight * expectedGoals + (1 - blendWeight) * goals,
      weight: decayPerGameweek ** age,
    };
  }

  return fixtures.flatMap(fixture => [
    observeAttack(fixture, fixture.homeClubId, fixture.homeGoals ?? 0),
    observeAttack(fixture, fixture.awayClubId, fixture.awayGoals ?? 0),
  ]);
}

/** Re-estimates the league rate, then every club's strengths, each given the other factors. */
function refineModel(
  previous: GoalsModel,
  prior: GoalsModel,
  clubIds: number[],
  observations: AttackObservation[],
): GoalsModel {
  const { leaguePriorWeight, attackPriorWeight, defencePriorWeight } = GOALS_PARAMETERS;
  const model = { ...previous, strengthByClubId: new Map(previous.strengthByClubId) };

  function estimateFactor(
    sample: AttackObservation[],
    priorWeight: number,
    getFactor: (source: GoalsModel) => number,
  ): number {
    const observed = sumBy(sample, ({ weight, goals }) => weight * goals);
    const predicted = sumBy(
      sample,
      ({ weight, fixture, clubId }) => weight * predictGoalsScored(model, fixture, clubId),
    );
    const exposure = predicted / getFactor(model);
    return shrinkRate(observed, exposure, { mean: getFactor(prior), weight: priorWeight });
  }

  model.goalsPerMatch = estimateFactor(
    observations,
    leaguePriorWeight,
    source => source.goalsPerMatch,
  );
  for (const id of clubIds) {
    const scored = observations.filter(({ clubId }) => clubId === id);
    const conceded = observations.filter(
      ({ fixture, clubId }) => getOpponentClubId(fixture, clubId) === id,
    );
    model.strengthByClubId.set(id, {
      attack: estimateFactor(scored, attackPriorWeight, source => getStrength(source, id).attack),
      defence: estimateFactor(
        conceded,
        defencePriorWeight,
        source => getStrength(source, id).defence,
      ),
    });
  }
  return model;
}

export function fitGoalsModel(input: ForecastInput): GoalsModel {
  const prior = buildPriorModel(input);
  const observations = input.results.flatMap(listObservations);
  let model = prior;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    model = refineModel(model, prior, [...input.clubs.keys()], observations);
  }
  return model;
}
