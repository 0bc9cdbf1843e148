import { sumBy } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { fetchMatchup, fetchTimeline } from '../../support/matchupRequests.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

describe('GET /matchup/{entryId}/timeline', () => {
  it('lists a goal and its withdrawal, newest first, with the times seen', async () => {
    const { scorerId } = server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.poll();
    const scoredAt = server.clock.now().toISOString();
    server.feed.withdrawGoal(scorerId);
    await server.poll();

    const { items } = await fetchTimeline(server, DEMO_ENTRY_ID);

    expect(items.filter(item => item.kind === 'goals' && item.seenAt !== null)).toMatchObject([
      { playerId: scorerId, isReversal: true, seenAt: server.clock.now().toISOString() },
      { playerId: scorerId, isReversal: false, seenAt: scoredAt },
    ]);
  });

  it('sums to the score of a gameweek that was never observed live', async () => {
    const { items } = await fetchTimeline(server, ENTRY_IDS.classic, 20);

    const { score } = server.feed.getOfficialResult(ENTRY_IDS.classic, 20);
    expect(sumBy(items, item => item.points)).toBe(score);
  });

  it("ends its forecast samples on the matchup's win chance", async () => {
    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.poll();
    const { winChance, team } = await fetchMatchup(server, DEMO_ENTRY_ID);

    const { forecastSamples } = await fetchTimeline(server, DEMO_ENTRY_ID);

    expect(forecastSamples).toHaveLength(2);
    expect(forecastSamples.at(-1)).toMatchObject({
      winPercent: winChance?.win,
      projectedScore: team.projectedScore,
    });
  });

  it('is empty for the coming gameweek', async () => {
    const timeline = await fetchTimeline(server, DEMO_ENTRY_ID, 22);

    expect(timeline).toMatchObject({ items: [], forecastSamples: [] });
  });
});
