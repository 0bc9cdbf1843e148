import { describe, expect, it } from 'vitest';
import type { League } from '../../../src/domain/league.js';
import { getLeagueCalendar } from '../../../src/domain/matchup/leagueCalendar.js';
import type { GameStatus } from '../../../src/domain/season.js';
import { buildLeague } from '../../support/leagueBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildSeasonSnapshot,
} from '../../support/seasonBuilders.js';

const GAMEWEEK_5 = { currentGameweek: 5, nextGameweek: 6 };
const GAMEWEEK_38 = { currentGameweek: 38, nextGameweek: null };

function buildCalendar(status: Partial<GameStatus>, league: Partial<League> = {}) {
  return getLeagueCalendar(buildLeague(league), buildSeasonSnapshot({ status }));
}

describe('getLeagueCalendar', () => {
  it('is pre-season on gameweek 1 while no gameweek is current', () => {
    const calendar = buildCalendar({ currentGameweek: null, nextGameweek: 1 });

    expect(calendar).toMatchObject({ seasonPhase: 'preSeason', defaultGameweek: 1 });
  });

  it('is pre-season for a league that starts in a later gameweek', () => {
    const calendar = buildCalendar(GAMEWEEK_5, { firstGameweek: 7 });

    expect(calendar).toMatchObject({ seasonPhase: 'preSeason', defaultGameweek: 7 });
  });

  it('offers only the next gameweek to a league that has not drafted', () => {
    const calendar = buildCalendar(GAMEWEEK_5, { hasDrafted: false });

    expect(calendar).toEqual({
      seasonPhase: 'notDrafted',
      firstGameweek: 6,
      defaultGameweek: 6,
      latestGameweek: 6,
    });
  });

  it('defaults to the last result until the waivers are processed', () => {
    const calendar = buildCalendar({ ...GAMEWEEK_5, isCurrentGameweekFinished: true });

    expect(calendar.defaultGameweek).toBe(5);
  });

  it('defaults to the next gameweek once its waivers are processed', () => {
    const calendar = buildCalendar({
      ...GAMEWEEK_5,
      isCurrentGameweekFinished: true,
      waiverPhase: 'processed',
    });

    expect(calendar.defaultGameweek).toBe(6);
  });

  it.each([
    { state: 'live', expectedGameweek: 5 },
    { state: 'finished', expectedGameweek: 6 },
  ] as const)(
    'defaults to gameweek $expectedGameweek when waivers precede settlement and the last fixture is $state',
    ({ state, expectedGameweek }) => {
      const season = buildSeasonSnapshot({
        status: { ...GAMEWEEK_5, waiverPhase: 'processed' },
        gameweekStats: [buildGameweekStats({ gameweek: 5, fixtures: [buildFixture({ state })] })],
      });

      expect(getLeagueCalendar(buildLeague(), season).defaultGameweek).toBe(expectedGameweek);
    },
  );

  it('is in season during the last gameweek, which has no next one', () => {
    const calendar = buildCalendar(GAMEWEEK_38);

    expect(calendar).toMatchObject({ seasonPhase: 'inSeason', latestGameweek: 38 });
  });

  it('is over once the last gameweek has finished', () => {
    const calendar = buildCalendar({ ...GAMEWEEK_38, isCurrentGameweekFinished: true });

    expect(calendar).toMatchObject({ seasonPhase: 'seasonOver', defaultGameweek: 38 });
  });
});
