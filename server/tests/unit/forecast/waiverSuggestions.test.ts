import { round } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getOutlookPoints } from '../../../src/domain/forecast/outlook.js';
import { suggestWaivers } from '../../../src/domain/forecast/waiverSuggestions.js';
import {
  buildForecast,
  overrideFirstClubFixture,
  type PlayerOptions,
} from '../../support/forecastBuilders.js';
import { buildOwnership } from '../../support/leagueBuilders.js';

const ENTRY_ID = 7;
const STAR: PlayerOptions = { id: 1, clubId: 1, expectedGoals: 0.9 };
const UNUSED: PlayerOptions = {
  id: 2,
  name: 'Reserve',
  clubId: 9,
  performance: { minutes: 0, points: 0 },
};
const BEST_FREE_AGENT: PlayerOptions = { id: 11, name: 'Target', clubId: 3, expectedGoals: 0.6 };
const SECOND_FREE_AGENT: PlayerOptions = { id: 12, clubId: 5, expectedGoals: 0.4 };
const FREE_AGENTS = [BEST_FREE_AGENT, SECOND_FREE_AGENT];

function buildInjury(returnDate: string) {
  return {
    status: 'injured',
    chanceOfPlaying: 0,
    news: `Knee injury - Expected back ${returnDate}`,
    newsAddedAt: '2026-10-15T10:00:00.000Z',
    missedGameweeks: [9, 10],
  } satisfies Partial<PlayerOptions>;
}

function suggestForSquad(squad: PlayerOptions[], freeAgents = FREE_AGENTS) {
  const ownership = buildOwnership({ [ENTRY_ID]: squad.map(player => player.id) });
  return suggestWaivers(buildForecast({ players: [...squad, ...freeAgents] }), ownership, ENTRY_ID);
}

describe('suggestWaivers', () => {
  it('replaces an unused player with the best free agent, and falls back on the next best', () => {
    expect(suggestForSquad([UNUSED])).toMatchObject([
      {
        outPlayerId: UNUSED.id,
        inPlayerId: BEST_FREE_AGENT.id,
        fallbackPlayerId: SECOND_FREE_AGENT.id,
      },
    ]);
  });

  it('reports the gain over the three gameweeks of the outlook', () => {
    const forecast = buildForecast({ players: [UNUSED, ...FREE_AGENTS] });

    const [suggestion] = suggestForSquad([UNUSED]);

    expect(suggestion?.projectedGain).toBe(
      round(getOutlookPoints(forecast, BEST_FREE_AGENT.id), 1) -
        round(getOutlookPoints(forecast, UNUSED.id), 1),
    );
  });

  it('explains both sides of the swap', () => {
    const [suggestion] = suggestForSquad([UNUSED]);

    expect(suggestion?.reason).toBe(
      'Target had chances worth 3.0 goals in the last 5 matches. Reserve has no start in the last 5 matches.',
    );
  });

  it('has no fallback when only one free agent is better', () => {
    expect(suggestForSquad([UNUSED], [BEST_FREE_AGENT])).toMatchObject([
      { fallbackPlayerId: null },
    ]);
  });

  it('pairs players of the same position only', () => {
    expect(suggestForSquad([{ ...UNUSED, position: 'DEF' }])).toEqual([]);
  });

  it('suggests each free agent once, largest gain first', () => {
    const departed: PlayerOptions = { id: 3, status: 'unavailable', chanceOfPlaying: 0 };

    expect(suggestForSquad([UNUSED, departed])).toMatchObject([
      { outPlayerId: departed.id, inPlayerId: BEST_FREE_AGENT.id },
      { outPlayerId: UNUSED.id, inPlayerId: SECOND_FREE_AGENT.id },
    ]);
  });

  it("never drops another manager's player", () => {
    const forecast = buildForecast({ players: [UNUSED, ...FREE_AGENTS] });

    expect(suggestWaivers(forecast, buildOwnership({ 8: [UNUSED.id] }), ENTRY_ID)).toEqual([]);
  });

  it('keeps a strong player through a blank gameweek', () => {
    const forecast = buildForecast({
      players: [STAR, ...FREE_AGENTS],
      getFixtureOverrides: overrideFirstClubFixture(11, { gameweek: null }),
    });

    expect(suggestWaivers(forecast, buildOwnership({ [ENTRY_ID]: [STAR.id] }), ENTRY_ID)).toEqual(
      [],
    );
  });

  it('keeps a strong player through a short injury', () => {
    expect(suggestForSquad([{ ...STAR, ...buildInjury('14 Nov') }])).toEqual([]);
  });

  it('keeps a strong player who has just recovered', () => {
    expect(
      suggestForSquad([{ ...STAR, chanceOfPlaying: 100, missedGameweeks: [7, 8, 9, 10] }]),
    ).toEqual([]);
  });

  it('keeps an early draft pick in poor form through a short injury', () => {
    expect(
      suggestForSquad([{ id: 1, draftRank: 20, expectedGoals: 0.1, ...buildInjury('14 Nov') }]),
    ).toEqual([]);
  });

  it('keeps an early draft pick in poor form who has just recovered', () => {
    const recovered = { id: 1, draftRank: 20, chanceOfPlaying: 100, missedGameweeks: [8, 9] };

    expect(suggestForSquad([recovered])).toEqual([]);
  });

  it('keeps a strong player who is ineligible for one match', () => {
    const ineligible: PlayerOptions = {
      ...UNUSED,
      draftRank: 30,
      status: 'unavailable',
      chanceOfPlaying: 0,
      news: 'Ineligible to face parent club - Expected back 7 Nov',
      newsAddedAt: '2026-10-28T10:00:00.000Z',
    };

    expect(suggestForSquad([ineligible])).toEqual([]);
  });

  it.each([
    { draftRank: 4, expectedCount: 0 },
    { draftRank: 200, expectedCount: 1 },
  ])(
    'makes $expectedCount suggestions with a small gain over draft rank $draftRank',
    ({ draftRank, expectedCount }) => {
      const suggestions = suggestForSquad([{ id: 1, draftRank, expectedGoals: 0.1 }]);

      expect(suggestions).toHaveLength(expectedCount);
    },
  );

  it('keeps a regular starter who has missed only the latest match', () => {
    expect(suggestForSquad([{ id: 1, expectedGoals: 0.1, missedGameweeks: [10] }])).toEqual([]);
  });

  it('drops a strong player who is out for months', () => {
    const [suggestion] = suggestForSquad([{ ...STAR, ...buildInjury('1 Apr') }]);

    expect(suggestion?.reason).toContain('Player 1 has a long-term injury.');
  });
});
