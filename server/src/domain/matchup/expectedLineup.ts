import { difference, sortBy } from 'es-toolkit';
import type { LeagueWithGameweeks, Lineup, Substitution, Trade } from '../league.js';
import { POSITIONS, type Player, type Position, type SeasonSnapshot } from '../season.js';
import { sortByExecutionOrder } from '../waivers/executionOrder.js';

const DEFAULT_STARTER_COUNTS: Record<Position, number> = { GK: 1, DEF: 4, MID: 4, FWD: 2 };

type SquadChanges = Pick<LeagueWithGameweeks, 'ownership' | 'transactions' | 'trades'>;

interface SquadMove extends Substitution {
  gameweek: number;
  entryId: number;
}

interface ExpectedLineupInput {
  entryId: number;
  gameweek: number;
  /** Undefined before the league's first deadline. */
  lastLineup: Lineup | undefined;
  league: SquadChanges;
  players: SeasonSnapshot['players'];
}

function listTradeMoves({
  gameweek,
  offeringEntryId,
  receivingEntryId,
  items,
}: Trade): SquadMove[] {
  return items.flatMap(({ inPlayerId, outPlayerId }) => [
    { gameweek, entryId: offeringEntryId, inPlayerId, outPlayerId },
    { gameweek, entryId: receivingEntryId, inPlayerId: outPlayerId, outPlayerId: inPlayerId },
  ]);
}

/** In the order that the game applies them: trades, then waivers, then free-agent signings. */
function listMovesAfter(lineup: Lineup, { transactions, trades }: SquadChanges): SquadMove[] {
  const isLaterMove = (move: SquadMove) =>
    move.entryId === lineup.entryId && move.gameweek > lineup.gameweek;
  const signings = (transactions ?? []).filter(
    transaction => transaction.outcome === 'accepted' && isLaterMove(transaction),
  );
  return [...trades.flatMap(listTradeMoves).filter(isLaterMove), ...sortByExecutionOrder(signings)];
}

function applyMove(playerIds: number[], { outPlayerId, inPlayerId }: Substitution): number[] {
  if (playerIds.includes(inPlayerId)) {
    return playerIds;
  }
  return playerIds.map(playerId => (playerId === outPlayerId ? inPlayerId : playerId));
}

/** Best draft rank first. */
function listOwnedPlayers({ entryId, league, players }: ExpectedLineupInput): Player[] {
  const ownedPlayers = [...league.ownership.ownerByPlayerId]
    .filter(([, ownerEntryId]) => ownerEntryId === entryId)
    .flatMap(([playerId]) => players.get(playerId) ?? []);
  return sortBy(ownedPlayers, [player => player.draftRank ?? Infinity, 'id']);
}

function listIdsAtPosition(players: readonly Player[], position: Position): number[] {
  return players.filter(player => player.position === position).map(player => player.id);
}

/** Pairs departures with arrivals of the same position, for moves that the feed does not list. */
function inferMoves(lineupPlayers: readonly Player[], ownedPlayers: readonly Player[]) {
  return POSITIONS.flatMap(position => {
    const lineupIds = listIdsAtPosition(lineupPlayers, position);
    const ownedIds = listIdsAtPosition(ownedPlayers, position);
    const arrivalIds = difference(ownedIds, lineupIds);
    return difference(lineupIds, ownedIds).flatMap((outPlayerId, index): Substitution[] => {
      const inPlayerId = arrivalIds[index];
      return inPlayerId === undefined ? [] : [{ outPlayerId, inPlayerId }];
    });
  });
}

function selectDefaultLineup(ownedPlayers: readonly Player[]): number[] {
  const squadIds = POSITIONS.flatMap(position => listIdsAtPosition(ownedPlayers, position));
  const starterIds = POSITIONS.flatMap(position =>
    listIdsAtPosition(ownedPlayers, position).slice(0, DEFAULT_STARTER_COUNTS[position]),
  );
  return [...starterIds, ...difference(squadIds, starterIds)];
}

function listExpectedPlayerIds(input: ExpectedLineupInput): number[] {
  const { lastLineup, league, players } = input;
  const ownedPlayers = listOwnedPlayers(input);
  if (!lastLineup) {
    return selectDefaultLineup(ownedPlayers);
  }
  const playerIds = listMovesAfter(lastLineup, league).reduce(applyMove, lastLineup.playerIds);
  const lineupPlayers = playerIds.flatMap(playerId => players.get(playerId) ?? []);
  return inferMoves(lineupPlayers, ownedPlayers).reduce(applyMove, playerIds);
}

/**
 * Lineups are private until the deadline. The estimate is the last lineup with each incoming
 * player in the outgoing player's slot or, without one, a 4-4-2 of the best draft ranks.
 */
export function getExpectedLineup(input: ExpectedLineupInput): Lineup {
  const { entryId, gameweek } = input;
  return { entryId, gameweek, playerIds: listExpectedPlayerIds(input), officialSubs: null };
}
