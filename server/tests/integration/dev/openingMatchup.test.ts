import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import type { RouteResponse } from '../../../src/http/route.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;
let matchup: RouteResponse<typeof getMatchupContract>;

function fetchDemoMatchup() {
  return server.api.call(getMatchupContract, { params: { entryId: DEMO_ENTRY_ID } });
}

beforeAll(async () => {
  server = await startTestServer();
  matchup = await fetchDemoMatchup();
});
afterAll(() => server.stop());

describe('opening matchup of the default seed', () => {
  it('is live and close', () => {
    const margin = matchup.team.score - (matchup.opponent?.score ?? 0);

    expect(matchup.state).toBe('live');
    expect(Math.abs(margin)).toBeLessThanOrEqual(6);
  });

  it('has a counted auto-sub', () => {
    expect(matchup.team.autoSubs).toContainEqual(expect.objectContaining({ provisional: false }));
  });

  it('has a flagged starter who is yet to play', () => {
    const flaggedPlayers = matchup.team.players.filter(player => player.status !== 'available');

    expect(flaggedPlayers).toContainEqual(
      expect.objectContaining({ isCounted: true, playStatus: 'toPlay' }),
    );
  });

  it('has a waiver signing in the eleven', () => {
    expect(matchup.team.players).toContainEqual(
      expect.objectContaining({ isCounted: true, viaWaiver: true }),
    );
  });

  it('gains points in the first minute', async () => {
    server.clock.advanceBy(MINUTE_MS);
    await server.runJobs();

    const { team } = await fetchDemoMatchup();

    expect(team.score).toBeGreaterThan(matchup.team.score);
  });
});
