import { once } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../../src/domain/durations.js';
import { getItem } from '../collections.js';
import type { Gameweek } from '../football/calendar.js';
import type { Season } from '../football/season.js';
import type { Random } from '../random.js';
import { runDraft } from './draft.js';
import type { LeagueState } from './leagueState.js';
import { pickLineup, settleLineup } from './lineups.js';
import { computeRatings } from './ratings.js';
import {
  processWaivers,
  signFreeAgents,
  tradeMidfielders,
  type GameweekContext,
} from './transfers.js';

const TRADE_GAMEWEEK = 20;

/** A league's state at any instant is the result of applying the steps up to that instant. */
export interface LeagueStep {
  time: number;
  apply(state: LeagueState, random: Random): void;
}

export function getDraftTime(season: Season): number {
  return season.getGameweek(1).deadlineAt - 6 * DAY_MS;
}

function pickLineups({ state, ratings, random }: GameweekContext) {
  for (const team of state.teams) {
    team.lineups.push(pickLineup(team.squad, ratings, random));
  }
}

function settleLineups(season: Season, { state, gameweek }: GameweekContext) {
  const gameweekState = season.getGameweekState(gameweek, gameweek.settledAt);
  for (const team of state.teams) {
    team.results.push(settleLineup(getItem(team.lineups, gameweek.id - 1), gameweekState));
  }
}

function listGameweekSteps(season: Season, gameweek: Gameweek): LeagueStep[] {
  const getRatings = once(() => computeRatings(season, gameweek));
  const createStep = (
    time: number,
    applyStep: (context: GameweekContext, time: number) => void,
  ): LeagueStep => ({
    time,
    apply: (state, random) => applyStep({ state, gameweek, ratings: getRatings(), random }, time),
  });

  return [
    ...(gameweek.id === TRADE_GAMEWEEK
      ? [createStep(gameweek.waiversAt - DAY_MS, tradeMidfielders)]
      : []),
    createStep(gameweek.waiversProcessedAt, processWaivers),
    createStep(gameweek.waiversAt + 7 * HOUR_MS, signFreeAgents),
    createStep(gameweek.startedAt, pickLineups),
    createStep(gameweek.settledAt, context => settleLineups(season, context)),
  ];
}

/** The steps that every drafted league follows, oldest first. */
export function listSeasonSteps(season: Season): LeagueStep[] {
  return [
    {
      time: getDraftTime(season),
      apply: (state, random) => runDraft(state, season.playersByDraftRank, random),
    },
    ...season.gameweeks.flatMap(gameweek => listGameweekSteps(season, gameweek)),
  ];
}
