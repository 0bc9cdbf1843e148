import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

describe.each([
  { kind: 'blank', gameweek: 17 },
  { kind: 'double', gameweek: 19 },
  { kind: 'regular', gameweek: 21 },
])('at full time in a simulated $kind gameweek', ({ gameweek }) => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ startAt: { gameweek, phase: 'fullTime' } });
  });
  afterAll(() => server.stop());

  async function fetchResult(entryId: number) {
    const { team } = await server.api.call(getMatchupContract, { params: { entryId } });
    return { score: team.score, subs: team.autoSubs };
  }

  it.each(['headToHead', 'classic', 'oddSized', 'large'] as const)(
    'the server anticipates the official scores and subs of the %s league',
    async leagueName => {
      const { entries } = server.feed.getLeague(LEAGUE_IDS[leagueName]);

      const results = await Promise.all(entries.map(({ entryId }) => fetchResult(entryId)));

      expect(results).toMatchObject(
        entries.map(({ entryId }) => server.feed.getOfficialResult(entryId)),
      );
    },
  );
});
