import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { deleteAccountContract, requestCodeContract } from '../../../src/http/contracts/auth.js';
import { createLogger } from '../../../src/logger.js';
import { createEmail, signIn } from '../../support/deviceActions.js';
import { openDeviceSocket } from '../../support/socketClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;
let logLines: string[];

beforeEach(async () => {
  logLines = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  server = await startTestServer({ skipInitialPoll: true, logger });
});
afterEach(() => server.stop());

describe('the log at debug level', () => {
  it('holds no email, code or token after a sign-in and a deletion', async () => {
    const device = await server.api.registerDevice();
    await openDeviceSocket(server.url, device);
    const session = await signIn(server, device);
    await session.call(deleteAccountContract);

    const log = logLines.join('');

    expect(log).toContain('/auth/verify');
    expect(log).not.toMatch(new RegExp(`\\b${server.inbox.getLatestCode(session.email)}\\b`));
    for (const value of [session.email, session.token, device.deviceSecret, device.pushToken]) {
      expect(log).not.toContain(value);
    }
  });

  it('omits an address that the SMTP server quotes in its refusal', async () => {
    const email = createEmail();
    server.inbox.setOutage(true);

    await server.api.callExpectingError(requestCodeContract, { body: { email } });

    expect(logLines.join('')).toContain('EENVELOPE');
    expect(logLines.join('')).not.toContain(email);
  });

  it('omits an address that a failed query holds', async () => {
    const email = createEmail();
    await server.infrastructure.database.execute(sql`alter table accounts add check (false)`);

    await expect(signIn(server, server.api, email)).rejects.toThrow('answered 500');

    expect(logLines.join('')).toContain('violates check constraint');
    expect(logLines.join('')).not.toContain(email);
  });
});
