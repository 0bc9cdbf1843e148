import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { requestCodeContract } from '../../../src/http/contracts/auth.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { createEmail } from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({
    skipInitialPoll: true,
    environment: { RATE_LIMIT_PER_MINUTE: '20' },
  });
});
afterEach(() => server.stop());

describe('per-IP limits at RATE_LIMIT_PER_MINUTE=20', () => {
  it('refuses the third new device in a minute', async () => {
    await server.api.registerDevice();
    await server.api.registerDevice();

    const error = await server.api.callExpectingError(registerDeviceContract, {
      body: { platform: 'ios' },
    });

    expect(error).toMatchObject({ status: 429, message: 'Device creation exceeds 2 per minute' });
  });

  it('still updates a device once the creation limit is reached', async () => {
    await server.api.registerDevice();
    const device = await server.api.registerDevice();

    const response = await device.send(registerDeviceContract, { body: { platform: 'android' } });

    expect(response.status).toBe(200);
  });

  it('refuses the second code in an hour, even for another email address', async () => {
    await server.api.call(requestCodeContract, { body: { email: createEmail() } });

    const error = await server.api.callExpectingError(requestCodeContract, {
      body: { email: createEmail() },
    });

    expect(error).toMatchObject({ status: 429, message: 'Code requests exceed 1 per hour' });
  });

  it('does not count a code that could not be sent', async () => {
    server.inbox.setOutage(true);
    await server.api.callExpectingError(requestCodeContract, { body: { email: createEmail() } });
    server.inbox.setOutage(false);

    const response = await server.api.send(requestCodeContract, { body: { email: createEmail() } });

    expect(response.status).toBe(200);
  });
});
