import type { LiveObservation } from '../feedEvents.js';
import { scoreLeague, type ScoringInput, type LeagueScores } from '../matchup/leagueScores.js';
import { createGameweekProgress, type GameweekProgress } from '../scoring/gameweekProgress.js';
import type {
  Fixture,
  GameweekStats,
  IsoInstant,
  PlayerGameweek,
  SeasonSnapshot,
} from '../season.js';

const MAX_SAMPLED_FRAMES = 48;

export interface GameweekHistory {
  gameweek: number;
  players: SeasonSnapshot['players'];
  /** Oldest first. */
  observations: readonly LiveObservation[];
}

/** The gameweek as it stood after one observation. */
export interface GameweekFrame {
  observationIndex: number;
  observedAt: IsoInstant;
  progress: GameweekProgress;
}

type FrameFilter = (
  observation: LiveObservation,
  before: Pick<GameweekStats, 'fixtures' | 'playerStats'>,
) => boolean;

function replayObservations(
  { gameweek, players, observations }: GameweekHistory,
  isFrameKept: FrameFilter,
): GameweekFrame[] {
  const frames: GameweekFrame[] = [];
  const playerStats = new Map<number, PlayerGameweek>();
  let fixtures: readonly Fixture[] = [];
  for (const [observationIndex, observation] of observations.entries()) {
    const isKept = observationIndex === 0 || isFrameKept(observation, { fixtures, playerStats });
    fixtures = observation.fixtures;
    for (const stats of observation.changedPlayerStats) {
      playerStats.set(stats.playerId, stats);
    }
    if (isKept) {
      const stats = { gameweek, isSettled: false, fixtures, playerStats: new Map(playerStats) };
      const progress = createGameweekProgress(players, stats);
      frames.push({ observationIndex, observedAt: observation.observedAt, progress });
    }
  }
  return frames;
}

function serializePoints(stats: PlayerGameweek | undefined): string {
  const statLines = stats?.fixtures.flatMap(performance => performance.statLines) ?? [];
  return statLines.map(({ stat, points }) => `${stat}:${points}`).join();
}

function countUnfinished(fixtures: readonly Fixture[]): number {
  return fixtures.filter(fixture => fixture.state !== 'finished').length;
}

const canChangeScore: FrameFilter = ({ fixtures, changedPlayerStats }, before) =>
  countUnfinished(fixtures) !== countUnfinished(before.fixtures) ||
  changedPlayerStats.some(
    stats => serializePoints(stats) !== serializePoints(before.playerStats.get(stats.playerId)),
  );

/**
 * The first frame, and each one in which a score of `lineups` can have changed.
 * The frames hold only the players of those lineups.
 */
export function listScoringFrames(
  history: GameweekHistory,
  { lineups }: ScoringInput,
): GameweekFrame[] {
  const playerIds = new Set(lineups.flatMap(lineup => lineup.playerIds));
  const observations = history.observations.map(({ observedAt, fixtures, changedPlayerStats }) => ({
    observedAt,
    fixtures,
    changedPlayerStats: changedPlayerStats.filter(stats => playerIds.has(stats.playerId)),
  }));
  return replayObservations({ ...history, observations }, canChangeScore);
}

/** Evenly spaced frames. The stride is a power of two, so none moves as the history grows. */
export function sampleFrames(history: GameweekHistory): GameweekFrame[] {
  const { observations } = history;
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(observations.length / MAX_SAMPLED_FRAMES)));
  const sampled = new Set(observations.filter((_, index) => index % stride === 0));
  return replayObservations(history, observation => sampled.has(observation));
}

/** The scores as they were shown at the time, before any official subs. */
export function scoreFrame(
  { matches, lineups }: ScoringInput,
  { progress }: GameweekFrame,
): LeagueScores {
  const pickedLineups = lineups.map(lineup => ({ ...lineup, officialSubs: null }));
  return scoreLeague({ matches, lineups: pickedLineups }, progress);
}
