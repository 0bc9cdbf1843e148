import { HOUR_MS } from '../../../src/domain/durations.js';
import type { Player } from '../football/players.js';
import type { Season } from '../football/season.js';
import { getLeagueId } from '../leagues/leagueCatalog.js';
import { getDraftTime } from '../leagues/leagueHistory.js';
import type { LeagueState, Swap, Team } from '../leagues/leagueState.js';
import { getPublishedEventScore, getPublishedTotal } from '../leagues/standings.js';
import { formatInstant } from './formatInstant.js';

function presentSwap({ inPlayer, outPlayer }: Swap) {
  return { element_in: inPlayer.id, element_out: outPlayer.id };
}

/** Owned (`o`), locked (`l`) or available (`a`). */
function getOwnershipStatus({ owners, lockedPlayers }: LeagueState, player: Player) {
  if (owners.has(player)) {
    return 'o';
  }
  return lockedPlayers.has(player) ? 'l' : 'a';
}

export function presentElementStatus(season: Season, state: LeagueState) {
  return {
    element_status: season.players.map(player => ({
      element: player.id,
      in_accepted_trade: false,
      owner: state.owners.get(player)?.entryId ?? null,
      status: getOwnershipStatus(state, player),
    })),
  };
}

/** As in the real feed, the rows are not in the processing order that `index` gives. */
export function presentTransactions({ transactions }: LeagueState) {
  return {
    transactions: transactions
      .map((transaction, index) => ({
        id: index + 1,
        added: formatInstant(transaction.addedAt),
        entry: transaction.team.entryId,
        event: transaction.gameweekId,
        index: transaction.index,
        kind: transaction.kind,
        priority: transaction.priority,
        result: transaction.result,
        ...presentSwap(transaction),
      }))
      .sort((first, second) => first.event - second.event || first.entry - second.entry),
  };
}

export function presentTrades({ trades }: LeagueState) {
  return {
    trades: trades.map((trade, index) => ({
      id: index + 1,
      event: trade.gameweekId,
      offered_entry: trade.offeringTeam.entryId,
      received_entry: trade.receivingTeam.entryId,
      offer_time: formatInstant(trade.acceptedAt - HOUR_MS),
      response_time: formatInstant(trade.acceptedAt),
      state: 'p',
      tradeitem_set: [presentSwap(trade)],
    })),
  };
}

export function presentChoices(season: Season, state: LeagueState) {
  return {
    choices: state.draftChoices.map(({ team, player }, index) => ({
      id: index + 1,
      index: index + 1,
      round: Math.floor(index / state.teams.length) + 1,
      pick: (index % state.teams.length) + 1,
      choice_time: formatInstant(getDraftTime(season)),
      element: player.id,
      entry: team.entryId,
      entry_name: team.teamName,
      league: state.league.id,
    })),
    idle: [],
    ...presentElementStatus(season, state),
  };
}

export function presentPublicEntry(season: Season, team: Team, time: number) {
  return {
    entry: {
      id: team.entryId,
      name: team.teamName,
      player_first_name: team.manager.firstName,
      player_last_name: team.manager.lastName,
      league_set: [getLeagueId(team.entryId)],
      started_event: 1,
      event_points: getPublishedEventScore(season, team, time),
      overall_points: getPublishedTotal(season, team, time),
    },
  };
}

/** Returns undefined until the gameweek starts. At settlement the picks are rewritten with the subs. */
export function presentPicks(team: Team, gameweekId: number) {
  const result = team.results[gameweekId - 1];
  const picks = result?.picks ?? team.lineups[gameweekId - 1];
  if (!picks) {
    return undefined;
  }
  return {
    picks: picks.map((player, index) => ({
      element: player.id,
      position: index + 1,
      is_captain: false,
      is_vice_captain: false,
      multiplier: 1,
    })),
    entry_history: {},
    subs: (result?.subs ?? []).map(sub => ({ ...presentSwap(sub), event: gameweekId })),
  };
}
