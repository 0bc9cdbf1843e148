import { range } from 'es-toolkit';
import { fitForecast, type Forecast } from '../../src/domain/forecast/forecast.js';
import { selectForecastInput } from '../../src/domain/forecast/forecastInput.js';
import { listOutlookGameweeks } from '../../src/domain/forecast/outlook.js';
import type {
  Fixture,
  FixturePerformance,
  Player,
  PlayerGameweek,
  SeasonSnapshot,
} from '../../src/domain/season.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPerformance,
  buildPlayer,
  buildPlayerGameweek,
  buildSeasonSnapshot,
} from './seasonBuilders.js';

const HOME_CLUB_IDS = [1, 3, 5, 7, 9];

/** A player, and what he did in each match that he played. */
export interface PlayerOptions extends Partial<Player> {
  id: number;
  performance?: Partial<FixturePerformance>;
  expectedGoals?: number;
  missedGameweeks?: number[];
}

interface PlayedSeasonOptions {
  players?: PlayerOptions[];
  playedGameweekCount?: number;
  getFixtureOverrides?: (fixture: Fixture) => Partial<Fixture>;
}

/** Club 1 hosts club 2 in every gameweek, 3 hosts 4, and so on. Each finished match ended 1-1. */
function buildSchedule(playedGameweekCount: number): Fixture[] {
  const result = { state: 'finished', minute: 90, homeGoals: 1, awayGoals: 1 } as const;
  return [...buildSeasonSnapshot().gameweeks.values()].flatMap(({ id: gameweek, deadlineAt }) =>
    HOME_CLUB_IDS.map(homeClubId =>
      buildFixture({
        id: gameweek * 10 + homeClubId,
        gameweek,
        homeClubId,
        awayClubId: homeClubId + 1,
        kickoffAt: deadlineAt,
        ...(gameweek <= playedGameweekCount && result),
      }),
    ),
  );
}

function buildStats(options: PlayerOptions, gameweek: number, fixtures: Fixture[]): PlayerGameweek {
  const { id, clubId = 1, performance, expectedGoals = 0, missedGameweeks = [] } = options;
  const hasMissed = missedGameweeks.includes(gameweek);
  const performances = fixtures
    .filter(fixture => fixture.homeClubId === clubId || fixture.awayClubId === clubId)
    .map(fixture =>
      buildPerformance({
        fixtureId: fixture.id,
        ...(hasMissed ? { minutes: 0, points: 0 } : performance),
      }),
    );
  return buildPlayerGameweek({
    playerId: id,
    clubId,
    fixtures: performances,
    startCount: performances.filter(({ minutes }) => minutes >= 45).length,
    expectedGoals: hasMissed ? 0 : expectedGoals,
  });
}

/** By default ten gameweeks are finished, so the outlook is 11 to 13: 31 October to 14 November. */
export function buildPlayedSeason({
  players = [],
  playedGameweekCount = 10,
  getFixtureOverrides,
}: PlayedSeasonOptions = {}): SeasonSnapshot {
  const schedule = buildSchedule(playedGameweekCount).map(fixture => ({
    ...fixture,
    ...getFixtureOverrides?.(fixture),
  }));
  const gameweekStats = range(1, playedGameweekCount + 1).map(gameweek => {
    const fixtures = schedule.filter(fixture => fixture.gameweek === gameweek);
    const playerStats = players.map(player => buildStats(player, gameweek, fixtures));
    return buildGameweekStats({ gameweek, fixtures, playerStats });
  });
  return buildSeasonSnapshot({
    status: {
      currentGameweek: playedGameweekCount > 0 ? playedGameweekCount : null,
      nextGameweek: playedGameweekCount < 38 ? playedGameweekCount + 1 : null,
    },
    players: players.map(buildPlayer),
    fixtures: schedule,
    gameweekStats,
  });
}

export function fitSeason(snapshot: SeasonSnapshot): Forecast {
  return fitForecast(selectForecastInput(snapshot, listOutlookGameweeks(snapshot)));
}

export function buildForecast(options: PlayedSeasonOptions = {}): Forecast {
  return fitSeason(buildPlayedSeason(options));
}

/** A `getFixtureOverrides` that changes only club 1's fixture in `gameweek`. */
export function overrideFirstClubFixture(gameweek: number, overrides: Partial<Fixture>) {
  return (fixture: Fixture) =>
    fixture.homeClubId === 1 && fixture.gameweek === gameweek ? overrides : {};
}
