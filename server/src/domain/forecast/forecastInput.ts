import { groupBy, partition, pick } from 'es-toolkit';
import type {
  Club,
  Fixture,
  GameweekStats,
  Player,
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

export interface PlayerAttributes extends Pick<Player, (typeof PLAYER_FIELDS)[number]> {
  /** Teammates in the same position with a better draft rank; null without a draft rank. */
  depthIndex: number | null;
}

export type ScheduledFixture = Pick<Fixture, (typeof SCHEDULE_FIELDS)[number]>;

/** The finished part of a gameweek. */
export interface GameweekResults extends Pick<GameweekStats, 'fixtures' | 'playerStats'> {
  /** Gameweeks between this one and the first forecast gameweek: 0 for the latest. */
  age: number;
}

/** Everything that a forecast depends on. A fixture in play changes none of it. */
export interface ForecastInput {
  gameweeks: readonly number[];
  rules: ScoringRules;
  clubs: ReadonlyMap<number, Club>;
  players: PlayerAttributes[];
  schedule: ScheduledFixture[];
  /** Newest first. */
  results: GameweekResults[];
}

function getDepthIndex({ draftRank }: Player, rivals: Player[]): number | null {
  if (draftRank === null) {
    return null;
  }
  return rivals.filter(
    rival => rival.status !== 'unavailable' && (rival.draftRank ?? Infinity) < draftRank,
  ).length;
}

function selectPlayerAttributes(players: Player[]): PlayerAttributes[] {
  const groups = groupBy(players, player => `${player.clubId}:${player.position}`);
  return Object.values(groups).flatMap(rivals =>
    rivals.map(player => ({
      depthIndex: getDepthIndex(player, rivals),
      ...pick(player, PLAYER_FIELDS),
    })),
  );
}

function selectResults({ fixtures, playerStats }: GameweekStats, age: number): GameweekResults {
  const [finished, unfinished] = partition(fixtures, fixture => fixture.state === 'finished');
  if (unfinished.length === 0) {
    // Keeping the snapshot's own objects lets two inputs be compared by identity.
    return { age, fixtures, playerStats };
  }
  const unfinishedIds = new Set(unfinished.map(fixture => fixture.id));
  const finishedStats = [...playerStats].filter(
    ([, stats]) => !stats.fixtures.some(({ fixtureId }) => unfinishedIds.has(fixtureId)),
  );
  return { age, fixtures: finished, playerStats: new Map(finishedStats) };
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
    players: selectPlayerAttributes([...snapshot.players.values()]),
    schedule: snapshot.fixtures.map(fixture => pick(fixture, SCHEDULE_FIELDS)),
    results: [...snapshot.gameweekStats.values()]
      .filter(stats => stats.gameweek < firstGameweek)
      .map(stats => selectResults(stats, firstGameweek - stats.gameweek - 1))
      .sort((left, right) => left.age - right.age),
  };
}
