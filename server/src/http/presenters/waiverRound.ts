import { compact, flatten, pick, uniq } from 'es-toolkit';
import { indexWaiverGains } from '../../domain/matchup/waiverGains.js';
import type { Player, SeasonSnapshot } from '../../domain/season.js';
import type { WaiverRound } from '../../domain/waivers/waiverRound.js';
import type { WaiverRoundResult } from '../../services/waivers/waiverService.js';
import type { getWaiverRoundContract } from '../contracts/waivers.js';
import type { RouteResponse } from '../route.js';
import { presentPlayerSummary } from './playerSummary.js';
import { computeRowKey, createRowCache } from './rowCache.js';

const getSummaryRow = createRowCache<ReturnType<typeof presentPlayerSummary>>();

function getSharedSummary(snapshot: SeasonSnapshot, player: Player, viaWaiver: boolean) {
  const key = computeRowKey(player.id, viaWaiver);
  return getSummaryRow(snapshot, key, () => presentPlayerSummary(snapshot, player, viaWaiver));
}

function listReferencedPlayerIds({ claims, signings, trades, impacts }: WaiverRound): number[] {
  const moves = [
    ...claims,
    ...signings,
    ...flatten(trades.map(trade => trade.items)),
    ...flatten(impacts.map(impact => impact.moves)),
  ];
  return uniq(flatten(moves.map(move => [move.inPlayerId, move.outPlayerId])));
}

export function presentWaiverRound(
  result: WaiverRoundResult,
): RouteResponse<typeof getWaiverRoundContract> {
  const { snapshot, round } = result;
  const { league, transactions } = result.leagueSnapshot;
  const waiverGains = indexWaiverGains(transactions, round.gameweek.id);
  const players = compact(listReferencedPlayerIds(round).map(id => snapshot.players.get(id)));
  return {
    updatedAt: result.updatedAt,
    season: snapshot.season,
    leagueId: league.id,
    gameweek: round.gameweek.id,
    firstGameweek: league.firstGameweek,
    defaultGameweek: result.defaultGameweek,
    state: round.state,
    hasTransactions: transactions !== null,
    isFreeAgencyOpen: round.isFreeAgencyOpen,
    waiversAt: round.gameweek.waiversAt,
    deadlineAt: round.gameweek.deadlineAt,
    teams: league.entries.map(entry => pick(entry, ['entryId', 'teamName', 'waiverPick'])),
    players: players.map(player => getSharedSummary(snapshot, player, waiverGains.has(player.id))),
    claims: round.claims,
    contestedPicks: round.contestedPicks,
    signings: round.signings.map(signing =>
      pick(signing, ['id', 'entryId', 'inPlayerId', 'outPlayerId', 'submittedAt']),
    ),
    trades: round.trades.map(trade =>
      pick(trade, ['id', 'offeringEntryId', 'receivingEntryId', 'items']),
    ),
    impactGameweek: round.impactGameweek,
    isImpactFinal: round.isImpactFinal,
    impacts: round.impacts,
  };
}
