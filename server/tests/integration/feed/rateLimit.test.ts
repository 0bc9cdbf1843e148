import { sql } from 'drizzle-orm';
import { range, sum } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { claimRequestPermits, PERMIT_LIFETIME } from '../../../src/db/feedRequestRepository.js';
import { feedRequestGrants } from '../../../src/db/schema/seasons.js';
import {
  computeRequestAllowances,
  type RequestPriority,
} from '../../../src/domain/ingestion/requestAllowance.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const ALLOWANCES = computeRequestAllowances(20, 2);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ skipInitialPoll: true });
  // Grants expire in real time. Postdating them keeps the window open however slowly a test runs.
  await server.infrastructure.pool.query(`
    create function postdate_grant() returns trigger language plpgsql
      as $$ begin new.granted_at := new.granted_at + interval '1 hour'; return new; end $$;
    create trigger postdate_grant before insert on feed_request_grants
      for each row execute function postdate_grant()`);
});
beforeEach(async () => {
  await server.infrastructure.database.delete(feedRequestGrants);
});
afterAll(() => server.stop());

function claimPermits(priority: RequestPriority, requestedCount = 100) {
  return claimRequestPermits(
    server.infrastructure.database,
    priority,
    requestedCount,
    ALLOWANCES[priority],
  );
}

describe('the shared rate limit of 20 requests a second', () => {
  it('grants no more than the limit to concurrent connections', async () => {
    const grantedCounts = await Promise.all(range(8).map(() => claimPermits('live', 3)));

    expect(sum(grantedCounts)).toBe(20);
  });

  it('reserves requests for each higher priority', async () => {
    const grantedCounts = [
      await claimPermits('followedLeague'),
      await claimPermits('user'),
      await claimPermits('live'),
    ];

    expect(grantedCounts).toEqual([16, 2, 2]);
  });

  it('leaves requests for followed leagues however many unknown ids are requested', async () => {
    await claimPermits('unknownId');
    await claimPermits('unknownId');

    expect(await claimPermits('followedLeague')).toBe(10);
  });

  it('holds the team index to its own rate', async () => {
    expect(await claimPermits('teamIndex')).toBe(2);
  });

  it('grants the team index nothing while followed leagues are loading', async () => {
    await claimPermits('followedLeague');

    expect(await claimPermits('teamIndex')).toBe(0);
  });

  it('frees a request when its permit expires', async () => {
    await claimPermits('live');

    await server.infrastructure.database
      .update(feedRequestGrants)
      .set({ grantedAt: sql`clock_timestamp() - ${PERMIT_LIFETIME}::interval` });

    expect(await claimPermits('live')).toBe(20);
  });
});
