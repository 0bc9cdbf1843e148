import { describe, expect, it } from 'vitest';
import { ALL_PATHS } from '../../../dev/feed/feedServer.js';
import { teamIndex } from '../../../src/db/schema/teamIndex.js';
import { startServerAt } from '../../support/gameProcess.js';
import type { TestServer } from '../../support/testServer.js';

const MAX_BACKOFF_MS = 30_000;

/** Leagues 1 to 9 exist, 6 is a mock draft, and each run of the job reads four ids. */
async function startIndexer() {
  const server = await startServerAt('final', {
    skipInitialPoll: true,
    extraLeagueCount: 3,
    environment: { TEAM_INDEX_REQUESTS_PER_SECOND: '4' },
  });
  await server.runJob('pollGame');
  return server;
}

async function runIndexJob(server: TestServer, runCount: number) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    server.clock.advanceBy(MAX_BACKOFF_MS);
    await server.runJob('indexTeams');
  }
}

async function listIndexedLeagueIds({ infrastructure }: TestServer) {
  const rows = await infrastructure.database
    .selectDistinct({ leagueId: teamIndex.leagueId })
    .from(teamIndex)
    .orderBy(teamIndex.leagueId);
  return rows.map(row => row.leagueId);
}

describe('the team index job', () => {
  it('reads league ids in order and skips mock drafts', async () => {
    const server = await startIndexer();

    await runIndexJob(server, 2);

    expect(await listIndexedLeagueIds(server)).toEqual([1, 2, 3, 4, 5, 7, 8]);
  });

  it('resumes after a restart', async () => {
    const server = await startIndexer();
    await runIndexJob(server, 1);

    await server.restart();
    await runIndexJob(server, 1);

    expect(server.feed.countRequests('/league/1/details')).toBe(1);
    expect(server.feed.countRequests('/league/5/details')).toBe(1);
  });

  it('skips no league during an outage', async () => {
    const server = await startIndexer();
    server.feed.addFault(ALL_PATHS, { kind: 'html' });
    await runIndexJob(server, 3);

    server.feed.clearFaults();
    await runIndexJob(server, 1);

    expect(await listIndexedLeagueIds(server)).toEqual([1, 2, 3, 4]);
  });

  it('moves past a league that stays malformed', async () => {
    const server = await startIndexer();
    server.feed.addFault('/league/1/details', { kind: 'malformed' });

    await runIndexJob(server, 4);

    expect(await listIndexedLeagueIds(server)).toEqual([2, 3, 4, 5]);
  });
});
