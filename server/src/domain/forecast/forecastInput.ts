import { pick } from 'es-toolkit';
import type {
  Club,
  Fixture,
  GameweekStats,
  Player,
  PlayerGameweek,
  ScoringRules,
  SeasonSnapshot,
} from '../season.js';

const PLAYER_FIELDS = [
  'id',
  'name',
  'clubId',
  'position',
  'status',
  'chanceOfPlaying',
  'news',
  'newsAddedAt',
  'expectedReturnAt',
  'draftRank',
] as const;

const SCHEDULE_FIELDS = [
  'id',
  'gameweek',
  'homeClubId',
  'awayClubId',
  'kickoffAt',
  'homeDifficulty',
  'awayDifficulty',
] as const;

export type PlayerProfile = Pick<Player, (typeof PLAYER_FIELDS)[number]>;
export type ScheduledFixture = Pick<Fixture, (typeof SCHEDULE_FIELDS)[number]>;

/** The finished part of a gameweek. */
export interface GameweekResults {
  /** Gameweeks between this one and the first forecast gameweek: 0 for the latest. */
  age: number;
  fixtures: Fixture[];
  playerStats: PlayerGameweek[];
}

/** Everything that a forecast depends on. A fixture in play changes none of it. */
export interface ForecastInput {
  gameweeks: readonly number[];
  rules: ScoringRules;
  clubs: ReadonlyMap<number, Club>;
  players: PlayerProfile[];
  schedule: ScheduledFixture[];
  /** Newest first. */
  results: GameweekResults[];
}

function selectResults(stats: GameweekStats, firstGameweek: number): GameweekResults {
  const fixtures = stats.fixtures.filter(fixture => fixture.state === 'finished');
  const finishedIds = new Set(fixtures.map(fixture => fixture.id));
  return {
    age: firstGameweek - stats.gameweek - 1,
    fixtures,
    playerStats: [...stats.playerStats.values()].filter(playerGameweek =>
      playerGameweek.fixtures.every(({ fixtureId }) => finishedIds.has(fixtureId)),
    ),
  };
}

/** Selects what is known before the first of `gameweeks`, which are consecutive. */
export function selectForecastInput(
  snapshot: SeasonSnapshot,
  gameweeks: readonly number[],
): ForecastInput {
  const firstGameweek = gameweeks[0] ?? snapshot.gameweeks.size + 1;
  return {
    gameweeks,
    rules: snapshot.rules,
    clubs: snapshot.clubs,
    players: [...snapshot.players.values()].map(player => pick(player, PLAYER_FIELDS)),
    schedule: snapshot.fixtures.map(fixture => pick(fixture, SCHEDULE_FIELDS)),
    results: [...snapshot.gameweekStats.values()]
      .filter(stats => stats.gameweek < firstGameweek)
      .map(stats => selectResults(stats, firstGameweek))
      .sort((left, right) => left.age - right.age),
  };
}
