import type {
  League,
  LeagueEntry,
  LeagueMatch,
  LeagueWithGameweeks,
  OfficialStanding,
  Ownership,
  Trade,
  Transaction,
} from '../../src/domain/league.js';

export function buildEntry(entryId: number, overrides: Partial<LeagueEntry> = {}): LeagueEntry {
  return {
    entryId,
    teamName: `Team ${entryId}`,
    managerName: `Manager ${entryId}`,
    waiverPick: entryId,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<LeagueMatch> = {}): LeagueMatch {
  return {
    gameweek: 1,
    isFinished: false,
    entryA: 1,
    entryB: 2,
    scoreA: 0,
    scoreB: 0,
    ...overrides,
  };
}

export function buildStanding(
  overrides: Partial<OfficialStanding> & Pick<OfficialStanding, 'entryId'>,
): OfficialStanding {
  return {
    rank: null,
    leaguePoints: 0,
    totalPoints: 0,
    gameweekPoints: null,
    won: 0,
    drawn: 0,
    lost: 0,
    ...overrides,
  };
}

export function buildLeague(overrides: Partial<League> = {}): League {
  return {
    id: 1,
    name: 'Test League',
    scoring: 'h2h',
    hasDrafted: true,
    firstGameweek: 1,
    lastGameweek: 38,
    entries: [buildEntry(1), buildEntry(2)],
    matches: [],
    standings: [],
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 1,
    gameweek: 2,
    entryId: 1,
    inPlayerId: 901,
    outPlayerId: 101,
    kind: 'waiver',
    outcome: 'accepted',
    processingIndex: 1,
    priority: 1,
    submittedAt: '2026-08-27T12:00:00.000Z',
    ...overrides,
  };
}

export function buildTrade(overrides: Partial<Trade> = {}): Trade {
  return {
    id: 1,
    gameweek: 2,
    offeringEntryId: 1,
    receivingEntryId: 2,
    items: [],
    acceptedAt: '2026-08-26T12:00:00.000Z',
    ...overrides,
  };
}

export function buildOwnership(
  playerIdsByEntryId: Record<number, number[]> = {},
  lockedPlayerIds: number[] = [],
): Ownership {
  const ownerEntries = Object.entries(playerIdsByEntryId).flatMap(([entryId, playerIds]) =>
    playerIds.map(playerId => [playerId, Number(entryId)] as const),
  );
  return { ownerByPlayerId: new Map(ownerEntries), lockedPlayerIds: new Set(lockedPlayerIds) };
}

export function buildLeagueSnapshot(
  overrides: Partial<LeagueWithGameweeks> = {},
): LeagueWithGameweeks {
  return {
    season: 2026,
    version: 1,
    league: buildLeague(),
    ownership: buildOwnership(),
    transactions: [],
    trades: [],
    processedWaiverGameweek: null,
    standingsGameweek: 1,
    settledGameweek: null,
    ...overrides,
  };
}
