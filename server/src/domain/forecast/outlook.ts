import { groupBy, range, sumBy } from 'es-toolkit';
import { memoizeWeakly } from '../../lib/memoizeWeakly.js';
import { takeMatching } from '../../lib/takeMatching.js';
import type { Ownership } from '../league.js';
import type { Position, SeasonSnapshot } from '../season.js';
import { predictEventRates } from './eventRates.js';
import type { FixtureForecast, Forecast, PlayerForecast } from './forecast.js';
import { predictTypicalGoals } from './goalsModel.js';
import { listPreMatchScenarios } from './playingTime.js';
import { NO_PROGRESS, projectPoints } from './pointSources.js';
import { estimateRoleWhenFit } from './squadRole.js';

const OUTLOOK_GAMEWEEK_COUNT = 3;

export interface PlayerOutlook extends PlayerForecast {
  /** Over all of `fixtures`. */
  projectedPoints: number;
  /** Per match against an average opponent: the player's worth beyond the outlook. */
  pointsWhenFit: number;
}

/** The gameweeks in which a player signed now can score; fewer at the end of the season. */
export function listOutlookGameweeks({ status, gameweeks }: SeasonSnapshot): number[] {
  if (status.nextGameweek === null) {
    return [];
  }
  return range(status.nextGameweek, status.nextGameweek + OUTLOOK_GAMEWEEK_COUNT).filter(gameweek =>
    gameweeks.has(gameweek),
  );
}

function projectOutlook(
  { rules, goalsModel }: Forecast,
  playerForecast: PlayerForecast,
): PlayerOutlook {
  const { player, history, fixtures } = playerForecast;

  function projectMatch({ role, availability, rates }: Omit<FixtureForecast, 'fixture'>): number {
    const context = { rules, position: player.position, rates, progress: NO_PROGRESS };
    return projectPoints(context, listPreMatchScenarios(role, availability));
  }

  const pointsWhenFit = projectMatch({
    availability: 1,
    role: estimateRoleWhenFit(player, history, rules),
    rates: predictEventRates(playerForecast.rates, predictTypicalGoals(goalsModel, player.clubId)),
  });
  return { projectedPoints: sumBy(fixtures, projectMatch), pointsWhenFit, ...playerForecast };
}

/** By player id, best first. Computed once per forecast and shared by all leagues. */
const getOutlooks = memoizeWeakly((forecast: Forecast): ReadonlyMap<number, PlayerOutlook> => {
  const ranking = [...forecast.players.values()]
    .map(playerForecast => projectOutlook(forecast, playerForecast))
    .sort((left, right) => right.projectedPoints - left.projectedPoints);
  return new Map(ranking.map(outlook => [outlook.player.id, outlook]));
});

const getOutlooksByPosition = memoizeWeakly(
  (forecast: Forecast): Partial<Record<Position, PlayerOutlook[]>> =>
    groupBy([...getOutlooks(forecast).values()], ({ player }) => player.position),
);

export function getOutlookPoints(forecast: Forecast, playerId: number): number {
  return getOutlooks(forecast).get(playerId)?.projectedPoints ?? 0;
}

/** Best first. */
export function rankPlayers(forecast: Forecast, position: Position): readonly PlayerOutlook[] {
  return getOutlooksByPosition(forecast)[position] ?? [];
}

/** Up to `limit` unflagged players who can be signed now, best first. */
export function rankFreeAgents(
  forecast: Forecast,
  ownership: Ownership,
  position: Position,
  limit = Infinity,
): PlayerOutlook[] {
  return takeMatching(
    rankPlayers(forecast, position),
    limit,
    ({ player, projectedPoints }) =>
      projectedPoints > 0 &&
      player.status === 'available' &&
      !ownership.ownerByPlayerId.has(player.id) &&
      !ownership.lockedPlayerIds.has(player.id),
  );
}
