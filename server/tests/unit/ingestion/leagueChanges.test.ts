import { describe, expect, it } from 'vitest';
import { OLDER_RESPONSE_TIMEOUT_MS } from '../../../src/domain/ingestion/cadence.js';
import {
  buildLeagueContent,
  detectLeagueEvents,
  shouldDiscardLeague,
  type LeagueResponses,
} from '../../../src/domain/ingestion/leagueChanges.js';
import type { LeagueWithGameweeks } from '../../../src/domain/league.js';
import {
  buildEntry,
  buildLeague,
  buildLeagueSnapshot,
  buildMatch,
  buildOwnership,
  buildStanding,
  buildTransaction,
} from '../../support/leagueBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildSeasonSnapshot,
} from '../../support/seasonBuilders.js';

function buildResponses(overrides: Partial<LeagueResponses>): LeagueResponses {
  return {
    league: buildLeague(),
    ownership: buildOwnership(),
    transactions: [],
    trades: [],
    ...overrides,
  };
}

describe('buildLeagueContent', () => {
  const afterWaivers = buildSeasonSnapshot({
    status: { isCurrentGameweekFinished: true, waiverPhase: 'processed' },
  });

  it('keeps the stored transactions, and their waiver round, when the request fails', () => {
    const stored = buildLeagueSnapshot({
      transactions: [buildTransaction()],
      processedWaiverGameweek: 1,
    });

    const content = buildLeagueContent(
      buildResponses({ transactions: 'failed' }),
      afterWaivers,
      stored,
    );

    expect(content).toMatchObject({
      transactions: stored.transactions,
      processedWaiverGameweek: 1,
    });
  });

  it('counts the waivers as read when the feed has no transactions for the league', () => {
    const content = buildLeagueContent(buildResponses({ transactions: null }), afterWaivers);

    expect(content).toMatchObject({ transactions: null, processedWaiverGameweek: 2 });
  });

  it.each([
    [true, 1],
    [false, null],
  ])(
    'with a finished gameweek and isFinished %s has settledGameweek %s',
    (isFinished, expected) => {
      const league = buildLeague({ matches: [buildMatch({ isFinished })] });

      const content = buildLeagueContent(buildResponses({ league }), afterWaivers);

      expect(content.settledGameweek).toBe(expected);
    },
  );

  it.each([
    ['scheduled', 0],
    ['live', 54],
  ] as const)('with the first fixture %s has classic gameweek points of %i', (state, expected) => {
    const standings = [buildStanding({ entryId: 1, gameweekPoints: 54 })];
    const league = buildLeague({ scoring: 'classic', standings });
    const gameweekStats = [buildGameweekStats({ fixtures: [buildFixture({ state })] })];

    const content = buildLeagueContent(
      buildResponses({ league }),
      buildSeasonSnapshot({ gameweekStats }),
    );

    expect(content.league.standings[0]?.gameweekPoints).toBe(expected);
  });
});

describe('shouldDiscardLeague', () => {
  const snapshot = buildLeagueSnapshot({
    league: buildLeague({ matches: [buildMatch({ isFinished: true })] }),
    transactions: [buildTransaction()],
  });

  function isDiscarded(changes: Partial<LeagueWithGameweeks>, storedAgeMs = 0) {
    const stored = {
      snapshot,
      readAt: new Date(0).toISOString(),
      readPhaseKey: '',
      readSeasonVersion: 1,
    };
    return shouldDiscardLeague({ ...snapshot, ...changes }, stored, new Date(storedAgeMs));
  }

  it('discards a response in which a match reopens', () => {
    expect(isDiscarded({ league: buildLeague({ matches: [buildMatch()] }) })).toBe(true);
  });

  it('discards a response with fewer transactions', () => {
    expect(isDiscarded({ transactions: [] })).toBe(true);
  });

  it('accepts an older response after the timeout', () => {
    expect(isDiscarded({ transactions: [] }, OLDER_RESPONSE_TIMEOUT_MS)).toBe(false);
  });

  it('never accepts a league of strangers under a stored id', () => {
    const league = { ...snapshot.league, entries: [buildEntry(901), buildEntry(902)] };

    expect(isDiscarded({ league }, OLDER_RESPONSE_TIMEOUT_MS)).toBe(true);
  });
});

describe('detectLeagueEvents', () => {
  const previous = buildLeagueSnapshot({
    ownership: buildOwnership({ 1: [10, 11] }),
    processedWaiverGameweek: 1,
  });

  it('reports a signing and the locked player whom it dropped', () => {
    const ownership = buildOwnership({ 1: [10, 12] }, [11]);

    const [event] = detectLeagueEvents(previous, { ...previous, ownership });

    expect(event).toMatchObject({
      changes: [
        { playerId: 11, previousOwnerEntryId: 1, ownerEntryId: null, isLocked: true },
        { playerId: 12, previousOwnerEntryId: null, ownerEntryId: 1, isLocked: false },
      ],
    });
  });

  it('reports nothing for the squads from the draft', () => {
    expect(detectLeagueEvents({ ...previous, ownership: buildOwnership() }, previous)).toEqual([]);
  });

  it('reports nothing when a mid-season draft releases every squad', () => {
    expect(detectLeagueEvents(previous, { ...previous, ownership: buildOwnership() })).toEqual([]);
  });

  it('reports a new waiver round', () => {
    const events = detectLeagueEvents(previous, { ...previous, processedWaiverGameweek: 2 });

    expect(events).toEqual([{ type: 'leagueWaiversRead', leagueId: 1, gameweek: 2 }]);
  });

  it('does not report a past round when transactions first become readable', () => {
    expect(detectLeagueEvents({ ...previous, processedWaiverGameweek: null }, previous)).toEqual(
      [],
    );
  });
});
