import { describe, expect, it } from 'vitest';
import { getItem } from '../../../dev/simulator/collections.js';
import { DEMO_ENTRY_ID, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import type { SimulatedFeed } from '../../../dev/simulator/simulatedFeed.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { bootstrapSchema } from '../../../src/feed/schemas/bootstrap.js';
import { liveSchema } from '../../../src/feed/schemas/live.js';
import { elementStatusSchema } from '../../../src/feed/schemas/squads.js';
import { startTestFeed } from '../../support/testFeed.js';

const LIVE_PATH = '/event/21/live';

function readLiveStat(feed: SimulatedFeed, playerId: number, stat: string): number {
  const { elements } = liveSchema.parse(feed.readJson(LIVE_PATH));
  const lines = elements[playerId]?.explain.flatMap(([fixtureLines]) => fixtureLines);
  return lines?.find(line => line.stat === stat)?.value ?? 0;
}

function getPlayerOnPitch(feed: SimulatedFeed) {
  const picks = feed.getLineup(DEMO_ENTRY_ID).filter(pick => pick.isOnPitch);
  return getItem(picks, 0);
}

describe('simulator scripting', () => {
  it('adds a scripted goal to the live response', async () => {
    const { feed } = await startTestFeed();
    const scorerId = getPlayerOnPitch(feed).id;
    const previousGoalCount = readLiveStat(feed, scorerId, 'goals_scored');

    feed.scoreGoal({ scorerId });

    expect(readLiveStat(feed, scorerId, 'goals_scored')).toBe(previousGoalCount + 1);
  });

  it('leaves no trace of a withdrawn goal', async () => {
    const { feed } = await startTestFeed();
    const liveBeforeGoal = feed.readJson(LIVE_PATH);
    const { scorerId } = feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    feed.withdrawGoal(scorerId);

    expect(feed.readJson(LIVE_PATH)).toEqual(liveBeforeGoal);
  });

  it('gives no minutes to a player who is kept out', async () => {
    const { feed } = await startTestFeed();
    const playerId = getPlayerOnPitch(feed).id;

    feed.keepPlayerOut(playerId);
    feed.moveToPhase('final');

    expect(readLiveStat(feed, playerId, 'minutes')).toBe(0);
  });

  it('publishes a scripted injury', async () => {
    const { feed } = await startTestFeed();
    const playerId = getPlayerOnPitch(feed).id;

    feed.setAvailability(playerId, { status: 'i', news: 'Knee injury' });

    const { elements } = bootstrapSchema.parse(feed.readJson('/bootstrap-static'));
    expect(elements.find(({ id }) => id === playerId)).toMatchObject({
      status: 'i',
      chance_of_playing_next_round: 0,
      news: 'Knee injury',
    });
  });

  it('gives a signed player to the team and locks the dropped one', async () => {
    const { feed } = await startTestFeed();
    const outPlayerId = getPlayerOnPitch(feed).id;

    const { inPlayerId } = feed.signFreeAgent({ entryId: DEMO_ENTRY_ID, outPlayerId });

    const body = feed.readJson(`/league/${LEAGUE_IDS.headToHead}/element-status`);
    expect(elementStatusSchema.parse(body).element_status).toEqual(
      expect.arrayContaining([
        { element: inPlayerId, owner: DEMO_ENTRY_ID, status: 'o' },
        { element: outPlayerId, owner: null, status: 'l' },
      ]),
    );
  });

  it('serves an older snapshot without the changes scripted since', async () => {
    const { feed, clock } = await startTestFeed();
    const olderLive = feed.readJson(LIVE_PATH);
    clock.advanceBy(10 * MINUTE_MS);
    feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    feed.addFault(LIVE_PATH, { kind: 'olderSnapshot', ageMs: 10 * MINUTE_MS });

    const response = await fetch(feed.draftUrl + LIVE_PATH);
    expect(await response.json()).toEqual(olderLive);
  });

  it('applies a fault only to the paths that match', async () => {
    const { feed } = await startTestFeed();

    feed.addFault(/^\/event\//, { kind: 'status', status: 429 });

    expect((await fetch(feed.draftUrl + LIVE_PATH)).status).toBe(429);
    expect((await fetch(`${feed.draftUrl}/game`)).status).toBe(200);
  });
});
