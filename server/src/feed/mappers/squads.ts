import { sortBy } from 'es-toolkit';
import {
  STARTER_COUNT,
  type Lineup,
  type Ownership,
  type Substitution,
  type Trade,
  type Transaction,
} from '../../domain/league.js';
import type {
  FeedElementStatus,
  FeedElementSwap,
  FeedPicks,
  FeedTrades,
  FeedTransactions,
} from '../schemas/squads.js';

const LOCKED_STATUS = 'l';
const PROCESSED_TRADE_STATE = 'p';
const OUTCOME_BY_RESULT: Partial<Record<string, Transaction['outcome']>> = {
  a: 'accepted',
  di: 'inPlayerUnavailable',
  do: 'outPlayerUnavailable',
};

function mapSubstitution(swap: FeedElementSwap): Substitution {
  return { outPlayerId: swap.element_out, inPlayerId: swap.element_in };
}

export function mapOwnership({ element_status: statuses }: FeedElementStatus): Ownership {
  return {
    ownerByPlayerId: new Map(
      statuses.flatMap(({ element, owner }) => (owner === null ? [] : [[element, owner]])),
    ),
    lockedPlayerIds: new Set(
      statuses.filter(({ status }) => status === LOCKED_STATUS).map(({ element }) => element),
    ),
  };
}

/** In gameweek order, which is also the order in which they are stored. */
export function mapTransactions({ transactions }: FeedTransactions): Transaction[] {
  return sortBy(transactions, ['event']).map(transaction => ({
    id: transaction.id,
    gameweek: transaction.event,
    entryId: transaction.entry,
    ...mapSubstitution(transaction),
    kind: transaction.kind === 'w' ? 'waiver' : 'freeAgent',
    outcome: OUTCOME_BY_RESULT[transaction.result] ?? 'denied',
    processingIndex: transaction.index,
    priority: transaction.priority,
    submittedAt: transaction.added,
  }));
}

export function mapTrades({ trades }: FeedTrades): Trade[] {
  return trades
    .filter(trade => trade.state === PROCESSED_TRADE_STATE)
    .map(trade => ({
      id: trade.id,
      gameweek: trade.event,
      offeringEntryId: trade.offered_entry,
      receivingEntryId: trade.received_entry,
      items: trade.tradeitem_set.map(mapSubstitution),
      acceptedAt: trade.response_time,
    }));
}

/** Once `subs` is filled, the feed lists the picks with those subs already applied. */
export function mapPicks({ picks, subs }: FeedPicks): Pick<Lineup, 'playerIds' | 'officialSubs'> {
  const playerIds = sortBy(picks, ['position']).map(pick => pick.element);
  const officialSubs = subs.map(mapSubstitution);
  for (const { inPlayerId, outPlayerId } of officialSubs) {
    const starterIndex = playerIds.slice(0, STARTER_COUNT).indexOf(inPlayerId);
    const benchIndex = playerIds.indexOf(outPlayerId, STARTER_COUNT);
    if (starterIndex !== -1 && benchIndex !== -1) {
      playerIds[starterIndex] = outPlayerId;
      playerIds[benchIndex] = inPlayerId;
    }
  }
  return { playerIds, officialSubs };
}
