import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { devices } from '../../../src/db/schema/devices.js';
import { listAlertsContract } from '../../../src/http/contracts/alerts.js';
import { deleteSessionContract } from '../../../src/http/contracts/auth.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { getPrefsContract } from '../../../src/http/contracts/prefs.js';
import { listTeamLinksContract } from '../../../src/http/contracts/teamLinks.js';
import { getWatchlistContract } from '../../../src/http/contracts/watchlist.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ skipInitialPoll: true });
});
afterAll(() => server.stop());

async function findStoredDevice({ deviceId }: DeviceClient) {
  const { database } = server.infrastructure;
  const [row] = await database.select().from(devices).where(eq(devices.id, deviceId));
  return row;
}

describe('PUT /device', () => {
  it('returns the secret only when it creates the device', async () => {
    const device = await server.api.registerDevice();

    const registration = await device.call(registerDeviceContract, { body: { platform: 'ios' } });

    expect(registration.deviceId).toBe(device.deviceId);
    expect(registration.deviceSecret).toBeUndefined();
  });

  it('does not store the secret', async () => {
    const device = await server.api.registerDevice();

    expect(JSON.stringify(await findStoredDevice(device))).not.toContain(device.deviceSecret);
  });

  it('keeps the fields that an update omits', async () => {
    const device = await server.api.registerDevice({ timeZone: 'Australia/Sydney' });

    await device.call(registerDeviceContract, { body: { platform: 'android' } });

    expect(await findStoredDevice(device)).toMatchObject({
      pushToken: device.pushToken,
      timeZone: 'Australia/Sydney',
    });
  });

  it('clears the push token on null', async () => {
    const device = await server.api.registerDevice();

    await device.call(registerDeviceContract, { body: { platform: 'android', pushToken: null } });

    expect(await findStoredDevice(device)).toMatchObject({ pushToken: null });
  });

  it('moves a push token to the device that registered it last', async () => {
    const oldDevice = await server.api.registerDevice();

    const newDevice = await server.api.registerDevice({ pushToken: oldDevice.pushToken });

    expect(await findStoredDevice(oldDevice)).toMatchObject({ pushToken: null });
    expect(await findStoredDevice(newDevice)).toMatchObject({ pushToken: oldDevice.pushToken });
  });

  it('leaves a token with one device after concurrent registrations', async () => {
    const pushToken = randomUUID();

    const clients = await Promise.all(range(5).map(() => server.api.registerDevice({ pushToken })));

    const rows = await Promise.all(clients.map(findStoredDevice));
    expect(rows.filter(row => row?.pushToken === pushToken)).toHaveLength(1);
  });

  it("replaces another device's socket address with the caller's own", async () => {
    const otherDevice = await server.api.registerDevice();

    const device = await server.api.registerDevice({ pushToken: `socket:${otherDevice.deviceId}` });

    expect(await findStoredDevice(device)).toMatchObject({
      pushToken: `socket:${device.deviceId}`,
    });
  });

  it('refuses an unknown time zone', async () => {
    const error = await server.api.callExpectingError(registerDeviceContract, {
      body: { platform: 'ios', timeZone: 'Europe/Atlantis' },
    });

    expect(error).toMatchObject({
      status: 400,
      message: 'body.timeZone: Expected an IANA time zone',
    });
  });

  it('refuses an unknown secret instead of creating a device', async () => {
    const client = server.api.withHeaders({ 'x-device-secret': 'unknown' });

    const error = await client.callExpectingError(registerDeviceContract, {
      body: { platform: 'ios' },
    });

    expect(error).toMatchObject({ status: 401, code: 'deviceUnauthorized' });
  });
});

describe('device routes', () => {
  it.each([
    listTeamLinksContract,
    getPrefsContract,
    getWatchlistContract,
    listAlertsContract,
    deleteSessionContract,
  ])('refuses $operationId without a device secret', async contract => {
    const error = await server.api.callExpectingError(contract);

    expect(error).toMatchObject({ status: 401, code: 'deviceUnauthorized' });
  });
});
