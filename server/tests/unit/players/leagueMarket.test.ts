import { describe, expect, it } from 'vitest';
import type { LeagueWithGameweeks } from '../../../src/domain/league.js';
import { buildLeagueMarket } from '../../../src/domain/players/leagueMarket.js';
import { getForecast } from '../../../src/services/forecast/forecastCache.js';
import {
  buildLeagueSnapshot,
  buildOwnership,
  buildTransaction,
} from '../../support/leagueBuilders.js';
import { buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const PLAYER_ID = 7;

/** The player's status after the waivers for gameweek 2 have been processed. */
function getStatus(league: Partial<LeagueWithGameweeks>) {
  const snapshot = buildLeagueSnapshot({ processedWaiverGameweek: 2, ...league });
  return buildLeagueMarket(snapshot, getForecast(buildSeasonSnapshot())).getStatus(PLAYER_ID);
}

describe('buildLeagueMarket', () => {
  it('names the owner', () => {
    const status = getStatus({ ownership: buildOwnership({ 2: [PLAYER_ID] }) });

    expect(status.owner?.teamName).toBe('Team 2');
  });

  it('marks a locked player', () => {
    expect(getStatus({ ownership: buildOwnership({}, [PLAYER_ID]) }).isLocked).toBe(true);
  });

  it.each([
    { name: 'marks a player won for the coming gameweek', gameweek: 2, entryId: 1, expected: true },
    {
      name: 'does not mark a player won in an earlier round',
      gameweek: 1,
      entryId: 1,
      expected: false,
    },
    {
      name: 'does not mark a won player who has changed teams since',
      gameweek: 2,
      entryId: 2,
      expected: false,
    },
  ])('$name', ({ gameweek, entryId, expected }) => {
    const status = getStatus({
      ownership: buildOwnership({ 1: [PLAYER_ID] }),
      transactions: [buildTransaction({ gameweek, entryId, inPlayerId: PLAYER_ID })],
    });

    expect(status.viaWaiver).toBe(expected);
  });
});
