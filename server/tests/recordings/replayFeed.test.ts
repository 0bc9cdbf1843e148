import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startReplayFeed } from '../../dev/replay/replayFeed.js';
import { createSimulatedClock } from '../../dev/simulatedClock.js';
import { scheduleSchema } from '../../src/feed/schemas/fixture.js';
import { RECORDINGS_DIRECTORY } from '../support/replayServer.js';

async function startReplay(...recordingNames: string[]) {
  const clock = createSimulatedClock();
  const directories = recordingNames.map(name => path.join(RECORDINGS_DIRECTORY, name));
  const feed = await startReplayFeed(directories, clock);
  onTestFinished(feed.stop);
  const fetchStatus = async (apiPath: string) =>
    (await fetch(feed.draftUrl + apiPath, { method: 'HEAD' })).status;
  return { feed, clock, fetchStatus };
}

describe('replay feed', () => {
  it('serves the snapshot that the clock has reached', async () => {
    const { feed, clock } = await startReplay('2026-27-gw16-waivers');
    const firstGame = feed.readJson('/game');

    clock.setTime(Math.max(...feed.snapshotTimes));

    expect(firstGame).toMatchObject({ current_event: 15 });
    expect(feed.readJson('/game')).toMatchObject({ current_event: 16 });
  });

  it('unpacks an archived time series', async () => {
    const { feed } = await startReplay('2026-27-gw16-classic-full');

    expect(feed.snapshotTimes).toHaveLength(177);
  });

  it('overlays several sets', async () => {
    const { fetchStatus } = await startReplay('2025-26-h2h-8', '2025-26-h2h-6-trades');

    expect(await fetchStatus('/event/1/live')).toBe(200);
    expect(await fetchStatus('/event/30/live')).toBe(200);
  });

  it('takes only the earlier gameweeks from the sibling set of the league', async () => {
    const { fetchStatus } = await startReplay('2026-27-gw16-waivers');

    expect(await fetchStatus('/entry/13464/event/15')).toBe(200);
    expect(await fetchStatus('/entry/13464/event/16')).toBe(404);
  });

  it('hides the results that the inherited schedule has from later', async () => {
    const { feed } = await startReplay('2026-27-gw16-waivers');

    const fixtures = scheduleSchema.parse(feed.readJson('/classic/fixtures/'));

    const finishedFixtures = fixtures.filter(fixture => fixture.finished_provisional);
    expect(Math.max(...finishedFixtures.map(fixture => fixture.event ?? 0))).toBe(15);
  });

  it("derives a team's public entry from its league", async () => {
    const { feed } = await startReplay('2026-27-classic-4');

    expect(feed.readJson('/entry/13464/public')).toMatchObject({ entry: { league_set: [6821] } });
  });
});
