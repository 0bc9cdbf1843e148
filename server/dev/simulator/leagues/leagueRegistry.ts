import { invariant } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Season } from '../football/season.js';
import { createRandom } from '../random.js';
import { generateLeague, NAMED_LEAGUE_COUNT } from './leagueCatalog.js';
import { listSeasonSteps, type LeagueStep } from './leagueHistory.js';
import { createLeagueState, type LeagueState } from './leagueState.js';

const LEAGUE_CACHE_SIZE = 1_000;

export type LeagueRegistry = ReturnType<typeof createLeagueRegistry>;

/** A league is simulated when it is requested, so `extraLeagueCount` costs nothing up front. */
export function createLeagueRegistry(season: Season, extraLeagueCount: number) {
  const seasonSteps = listSeasonSteps(season);
  const stepsByScriptedLeagueId = new Map<number, LeagueStep[]>();
  const states = new LRUCache<string, LeagueState>({ max: LEAGUE_CACHE_SIZE });

  function hasLeague(leagueId: number): boolean {
    return leagueId >= 1 && leagueId <= NAMED_LEAGUE_COUNT + extraLeagueCount;
  }

  function getSteps(leagueId: number): LeagueStep[] {
    return stepsByScriptedLeagueId.get(leagueId) ?? seasonSteps;
  }

  function simulateLeague(leagueId: number, steps: LeagueStep[]): LeagueState {
    const state = createLeagueState(generateLeague(season.startYear, leagueId));
    const random = createRandom(season.seed, 'managers', leagueId);
    if (state.league.isDrafted) {
      steps.forEach(step => step.apply(state, random));
    }
    return state;
  }

  function getState(leagueId: number, time: number): LeagueState {
    invariant(hasLeague(leagueId), `League ${leagueId} does not exist`);
    const elapsedSteps = getSteps(leagueId).filter(step => step.time <= time);
    const key = `${leagueId}:${elapsedSteps.length}`;
    const state = states.get(key) ?? simulateLeague(leagueId, elapsedSteps);
    states.set(key, state);
    return state;
  }

  function addStep(leagueId: number, step: LeagueStep) {
    const steps = [...getSteps(leagueId), step].sort((first, second) => first.time - second.time);
    stepsByScriptedLeagueId.set(leagueId, steps);
    states.clear();
  }

  return { hasLeague, getState, addStep };
}
