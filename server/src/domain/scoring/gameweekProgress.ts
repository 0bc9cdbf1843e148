import { memoize } from 'es-toolkit';
import { ApplicationError } from '../errors.js';
import { involvesClub } from '../fixtureClubs.js';
import type {
  Fixture,
  FixturePerformance,
  GameweekStats,
  Player,
  PlayerGameweek,
  SeasonSnapshot,
} from '../season.js';
import type { PlayerProgress, PlayStatus } from './scoredLineup.js';

/** A gameweek at one instant. Each player is evaluated once, so share it between lineups. */
export interface GameweekProgress extends GameweekStats {
  hasStarted: boolean;
  /** Throws feedUnavailable if `playerId` is not in the season's player list yet. */
  getPlayerProgress: (playerId: number) => PlayerProgress;
}

export function findPerformance(
  stats: PlayerGameweek,
  fixtureId: number,
): FixturePerformance | undefined {
  return stats.fixtures.find(performance => performance.fixtureId === fixtureId);
}

/** True while a fixture of the player is live and he has no minutes in it. */
export function isLeftOut({ playStatus, fixtures }: PlayerProgress): boolean {
  return playStatus === 'toPlay' && fixtures.some(fixture => fixture.state === 'live');
}

function createEmptyStats(player: Player): PlayerGameweek {
  return {
    playerId: player.id,
    clubId: player.clubId,
    minutes: 0,
    points: 0,
    fixtures: [],
    startCount: 0,
    expectedGoals: 0,
    expectedAssists: 0,
    expectedGoalsConceded: 0,
  };
}

/** After a transfer, `stats` can name a fixture of another club than `stats.clubId`. */
function listPlayerFixtures(fixtures: readonly Fixture[], stats: PlayerGameweek): Fixture[] {
  const isClubFixture = (fixture: Fixture) => involvesClub(fixture, stats.clubId);
  const namedFixtures = fixtures.filter(fixture => findPerformance(stats, fixture.id));
  return namedFixtures.every(isClubFixture) ? fixtures.filter(isClubFixture) : namedFixtures;
}

function getPlayStatus(fixtures: readonly Fixture[], stats: PlayerGameweek): PlayStatus {
  if (fixtures.every(fixture => fixture.state === 'finished')) {
    return 'done';
  }
  const isPlaying = fixtures.some(
    fixture => fixture.state === 'live' && (findPerformance(stats, fixture.id)?.minutes ?? 0) > 0,
  );
  return isPlaying ? 'playing' : 'toPlay';
}

export function createGameweekProgress(
  players: SeasonSnapshot['players'],
  gameweekStats: GameweekStats,
): GameweekProgress {
  function getPlayerProgress(playerId: number): PlayerProgress {
    const player = players.get(playerId);
    if (!player) {
      throw new ApplicationError('feedUnavailable', `Player ${playerId} has not been read yet`);
    }
    const stats = gameweekStats.playerStats.get(playerId) ?? createEmptyStats(player);
    const fixtures = listPlayerFixtures(gameweekStats.fixtures, stats);
    const playStatus = getPlayStatus(fixtures, stats);
    return { player, stats, playStatus, minutes: stats.minutes, points: stats.points, fixtures };
  }

  return {
    ...gameweekStats,
    hasStarted: gameweekStats.fixtures.some(fixture => fixture.state !== 'scheduled'),
    getPlayerProgress: memoize(getPlayerProgress),
  };
}

/** A gameweek without live data gets its fixtures from the season's schedule. */
export function getGameweekProgress(season: SeasonSnapshot, gameweek: number): GameweekProgress {
  const gameweekStats = season.gameweekStats.get(gameweek) ?? {
    gameweek,
    isSettled: false,
    fixtures: season.fixtures.filter(fixture => fixture.gameweek === gameweek),
    playerStats: new Map(),
  };
  return createGameweekProgress(season.players, gameweekStats);
}
