import { startFeedServer } from '../feed/feedServer.js';
import type { SimulatedClock } from '../simulatedClock.js';
import { FIRST_SEASON_YEAR } from './leagues/leagueCatalog.js';
import { createMatchScripting } from './matchScripting.js';
import { findPhase, getPhaseTime, listPhaseTimesUntil, type Phase } from './phases.js';
import { createQueries } from './queries.js';
import { routeFeedRequest } from './responses/feedRouter.js';
import { createSquadScripting } from './squadScripting.js';
import { createWorld } from './world.js';

/** Chosen for its opening matchup; openingMatchup.test.ts lists what a replacement must provide. */
const DEFAULT_SEED = 10_463;
const DEFAULT_START = { gameweek: 21, phase: 'live' } as const;

export interface SimulationOptions {
  seed?: number;
  /** Generated eight-team leagues, with the ids that follow the named leagues'. */
  extraLeagueCount?: number;
  startAt?: { gameweek: number; phase: Phase };
}

export type SimulatedFeed = Awaited<ReturnType<typeof startSimulatedFeed>>;

/**
 * Sets `clock` to `startAt` and serves a season in the real feed's format. Every response is a
 * function of the seed, the clock and the scripted changes.
 */
export async function startSimulatedFeed({
  clock,
  seed = DEFAULT_SEED,
  extraLeagueCount = 0,
  startAt = DEFAULT_START,
}: SimulationOptions & { clock: SimulatedClock }) {
  const world = createWorld(seed, FIRST_SEASON_YEAR, extraLeagueCount);
  const queries = createQueries(world, clock);

  function moveToStart() {
    clock.setTime(getPhaseTime(world.season.getGameweek(startAt.gameweek), startAt.phase));
  }

  function listTimesUntil(phase: Phase): number[] {
    return listPhaseTimesUntil(world.season.gameweeks, clock.getTime(), phase);
  }

  /** Moves to `startAt` of the next season, in which the same ids belong to other teams. */
  function startNextSeason() {
    const { season } = world;
    Object.assign(world, createWorld(season.seed + 1, season.startYear + 1, extraLeagueCount));
    moveToStart();
  }

  moveToStart();
  return {
    ...(await startFeedServer((path, time) => routeFeedRequest(world, path, time), clock)),
    ...queries,
    ...createMatchScripting(world, clock, queries),
    ...createSquadScripting(world, clock),
    getPhase: () => findPhase(world.season.gameweeks, clock.getTime()),
    listTimesUntil,
    moveToPhase: (phase: Phase) => clock.setTime(Math.max(...listTimesUntil(phase))),
    startNextSeason,
  };
}
