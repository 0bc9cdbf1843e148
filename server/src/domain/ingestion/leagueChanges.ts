import { union } from 'es-toolkit';
import { getElapsedMs } from '../durations.js';
import type { FeedEvent, OwnershipChangedEvent } from '../feedEvents.js';
import type { League, LeagueWithGameweeks, Ownership, Trade, Transaction } from '../league.js';
import type { SeasonSnapshot } from '../season.js';
import { OLDER_RESPONSE_TIMEOUT_MS } from './cadence.js';
import { getGamePhase, getPreviousGameweek, type StoredLeague } from './leagueFreshness.js';

const EMPTY_OWNERSHIP: Ownership = { ownerByPlayerId: new Map(), lockedPlayerIds: new Set() };

type LeagueContent = Omit<LeagueWithGameweeks, 'version'>;

/** One read of a league's endpoints. Null stands for 404. */
export interface LeagueResponses {
  league: League;
  ownership: Ownership | null | 'failed';
  transactions: Transaction[] | null | 'failed';
  trades: Trade[] | null | 'failed';
}

function getBody<Body>(response: Body | null | 'failed'): Body | null {
  return response === 'failed' ? null : response;
}

/** For some minutes after a deadline, classic gameweek points still belong to the previous gameweek. */
function clearStaleGameweekPoints(league: League, season: SeasonSnapshot): League {
  const stats = season.gameweekStats.get(season.status.currentGameweek ?? 0);
  const hasStarted =
    season.status.isCurrentGameweekFinished ||
    stats?.fixtures.some(fixture => fixture.state !== 'scheduled');
  if (hasStarted || league.scoring !== 'classic') {
    return league;
  }
  return { ...league, standings: league.standings.map(row => ({ ...row, gameweekPoints: 0 })) };
}

/** A part that could not be read keeps its stored value, and the phase that depends on it lags. */
export function buildLeagueContent(
  { league, ownership, transactions, trades }: LeagueResponses,
  season: SeasonSnapshot,
  stored?: LeagueWithGameweeks,
): LeagueContent {
  const phase = getGamePhase(season);
  const hasOfficialResults = league.matches.every(
    match => match.gameweek !== phase.settledGameweek || match.isFinished,
  );
  const hasWaiverResults = ownership !== 'failed' && transactions !== 'failed';
  return {
    season: season.season,
    league: clearStaleGameweekPoints(league, season),
    ownership: getBody(ownership) ?? stored?.ownership ?? EMPTY_OWNERSHIP,
    transactions: getBody(transactions) ?? stored?.transactions ?? null,
    trades: getBody(trades) ?? stored?.trades ?? [],
    standingsGameweek: phase.standingsGameweek,
    settledGameweek: hasOfficialResults
      ? phase.settledGameweek
      : getPreviousGameweek(phase.settledGameweek),
    processedWaiverGameweek: hasWaiverResults
      ? phase.processedWaiverGameweek
      : (stored?.processedWaiverGameweek ?? null),
  };
}

/** League ids are reissued, and the feed can switch to a new season before its catalog is read. */
function isUnrelatedLeague(league: League, stored: League): boolean {
  const entryIds = new Set(league.entries.map(entry => entry.entryId));
  return stored.hasDrafted && !stored.entries.some(entry => entryIds.has(entry.entryId));
}

function countFinishedMatches({ league }: LeagueContent): number {
  return league.matches.filter(match => match.isFinished).length;
}

export function shouldDiscardLeague(
  content: LeagueContent,
  stored: StoredLeague<LeagueWithGameweeks>,
  now: Date,
) {
  const isOlder =
    countFinishedMatches(content) < countFinishedMatches(stored.snapshot) ||
    (content.transactions?.length ?? 0) < (stored.snapshot.transactions?.length ?? 0);
  return (
    isUnrelatedLeague(content.league, stored.snapshot.league) ||
    (isOlder && getElapsedMs(stored.readAt, now) < OLDER_RESPONSE_TIMEOUT_MS)
  );
}

function listOwnershipChanges(previous: Ownership, ownership: Ownership) {
  const playerIds = union(
    [...previous.ownerByPlayerId.keys()],
    [...ownership.ownerByPlayerId.keys()],
  );
  const changes: OwnershipChangedEvent['changes'] = playerIds.map(playerId => ({
    playerId,
    previousOwnerEntryId: previous.ownerByPlayerId.get(playerId) ?? null,
    ownerEntryId: ownership.ownerByPlayerId.get(playerId) ?? null,
    isLocked: ownership.lockedPlayerIds.has(playerId),
  }));
  return changes.filter(change => change.previousOwnerEntryId !== change.ownerEntryId);
}

export function detectLeagueEvents(previous: LeagueContent, content: LeagueContent): FeedEvent[] {
  const events: FeedEvent[] = [];
  const leagueId = content.league.id;
  const gameweek = content.processedWaiverGameweek ?? 0;
  if (gameweek > (previous.processedWaiverGameweek ?? previous.standingsGameweek ?? 0)) {
    events.push({ type: 'leagueWaiversRead', leagueId, gameweek });
  }
  // The first squads are a baseline, and their release for a mid-season draft drops nobody.
  const hasSquads = [previous, content].every(
    ({ ownership }) => ownership.ownerByPlayerId.size > 0,
  );
  const changes = hasSquads ? listOwnershipChanges(previous.ownership, content.ownership) : [];
  if (changes.length > 0) {
    events.push({ type: 'ownershipChanged', leagueId, changes });
  }
  return events;
}
