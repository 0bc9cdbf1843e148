import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  type LineupProjection,
  projectLineup,
} from '../../../src/domain/forecast/lineupProjection.js';
import {
  computeWinChance,
  computeWinChanceAgainstAverage,
  getFinalWinChance,
} from '../../../src/domain/forecast/winChance.js';
import { getGameweekProgress } from '../../../src/domain/scoring/gameweekProgress.js';
import { scoreLineup } from '../../../src/domain/scoring/scoreLineup.js';
import { getLiveForecast } from '../../../src/services/forecast/forecastCache.js';
import { buildSeasonForSquads, buildSquad, PLAYED, TO_PLAY } from '../../support/lineupBuilders.js';

/** The goalkeeper holds the whole `score`, and `playersLeft` outfield starters are still to play. */
function buildProjection(score: number, playersLeft = 0): LineupProjection {
  const pendingSlots = Object.fromEntries(range(playersLeft).map(index => [11 - index, TO_PLAY]));
  const squad = buildSquad({
    slots: { 1: { ...PLAYED, points: score }, ...pendingSlots },
    otherSlots: { ...PLAYED, points: 0 },
  });
  const season = buildSeasonForSquads([squad]);
  const progress = getGameweekProgress(season, 1);
  return projectLineup(getLiveForecast(season, progress), scoreLineup(squad.lineup, progress));
}

const anyProjection = fc
  .tuple(fc.integer({ min: -3, max: 60 }), fc.integer({ min: 0, max: 10 }))
  .map(([score, playersLeft]) => buildProjection(score, playersLeft));

function checkAllMatchups(
  check: (team: LineupProjection, opponent: LineupProjection) => void,
): void {
  fc.assert(fc.property(anyProjection, anyProjection, check), { seed: 1 });
}

describe('computeWinChance', () => {
  it('sums to 100', () => {
    checkAllMatchups((team, opponent) => {
      const { win, draw, loss } = computeWinChance(team, opponent);

      expect(win + draw + loss).toBe(100);
    });
  });

  it('never rules an outcome out', () => {
    checkAllMatchups((team, opponent) => {
      const { win, draw, loss } = computeWinChance(team, opponent);

      expect(Math.min(win, draw, loss)).toBeGreaterThanOrEqual(1);
    });
  });

  it('gives both managers the same figures', () => {
    checkAllMatchups((team, opponent) => {
      const { win, draw, loss } = computeWinChance(team, opponent);

      expect(computeWinChance(opponent, team)).toEqual({ win: loss, draw, loss: win });
    });
  });

  it('stops at 98 for a lead that is out of reach', () => {
    expect(computeWinChance(buildProjection(90), buildProjection(10, 1))).toEqual({
      win: 98,
      draw: 1,
      loss: 1,
    });
  });

  it('values a lead more when fewer players are left', () => {
    const early = computeWinChance(buildProjection(18, 9), buildProjection(10, 9));
    const late = computeWinChance(buildProjection(18, 1), buildProjection(10, 1));

    expect(late.win).toBeGreaterThan(early.win);
  });

  it('favours a team that trails narrowly with many more players left', () => {
    expect(computeWinChance(buildProjection(30, 6), buildProjection(35)).win).toBeGreaterThan(90);
  });

  it('makes a draw likely when the last player needs exactly his appearance points', () => {
    expect(computeWinChance(buildProjection(38, 1), buildProjection(40)).draw).toBeGreaterThan(20);
  });
});

describe('computeWinChanceAgainstAverage', () => {
  it.each([
    [[40, 39], 'win'],
    [[40, 40], 'draw'],
    [[40, 42], 'draw'],
    [[40, 43], 'loss'],
  ] as const)('rates 40 points against other scores of %j as a %s', (otherScores, outcome) => {
    const otherTeams = otherScores.map(score => buildProjection(score));

    expect(computeWinChanceAgainstAverage(buildProjection(40), otherTeams)[outcome]).toBe(98);
  });

  it('values a lead more than against one team, because an average varies less', () => {
    const team = buildProjection(18, 8);
    const otherTeam = buildProjection(10, 8);

    const { win } = computeWinChanceAgainstAverage(
      team,
      range(6).map(() => otherTeam),
    );

    expect(win).toBeGreaterThan(computeWinChance(team, otherTeam).win);
  });
});

describe('getFinalWinChance', () => {
  it.each([
    [41, { win: 100, draw: 0, loss: 0 }],
    [40, { win: 0, draw: 100, loss: 0 }],
    [39, { win: 0, draw: 0, loss: 100 }],
  ])('is certain of %i against 40', (score, expected) => {
    expect(getFinalWinChance(score, 40)).toEqual(expected);
  });
});
