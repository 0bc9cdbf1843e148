import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../../src/db/schema/accounts.js';
import { profiles } from '../../../src/db/schema/profiles.js';
import { DAY_MS } from '../../../src/domain/durations.js';
import { listAlertsContract } from '../../../src/http/contracts/alerts.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { getPrefsContract, updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { buildAddressedAlert, storeAlerts } from '../../support/alertBuilders.js';
import { signIn } from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({ skipInitialPoll: true });
});
afterEach(() => server.stop());

async function pruneAfterDays(dayCount: number) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.runJob('pruneUserData');
}

describe('pruneUserData', () => {
  it('deletes only the alerts older than 30 days', async () => {
    const device = await server.api.registerDevice();
    await storeAlerts(server, [buildAddressedAlert(device, { dedupeKey: 'old' })]);
    server.clock.advanceBy(2 * DAY_MS);
    await storeAlerts(server, [buildAddressedAlert(device, { dedupeKey: 'recent' })]);

    await pruneAfterDays(29);

    expect(await device.call(listAlertsContract)).toMatchObject({
      alerts: [{ dedupeKey: 'recent' }],
    });
  });

  it('deletes a device and its profile 400 days after its last registration', async () => {
    const device = await server.api.registerDevice();

    await pruneAfterDays(401);

    expect(await device.callExpectingError(getPrefsContract)).toMatchObject({ status: 401 });
    expect(await server.infrastructure.database.$count(profiles)).toBe(0);
  });

  it('keeps a device that has registered again', async () => {
    const device = await server.api.registerDevice();
    server.clock.advanceBy(300 * DAY_MS);
    await device.call(registerDeviceContract, { body: { platform: 'android' } });

    await pruneAfterDays(300);

    expect((await device.send(getPrefsContract)).status).toBe(200);
  });

  it('deletes sign-in codes after 30 days', async () => {
    await signIn(server, server.api);

    await pruneAfterDays(31);

    expect(await server.infrastructure.database.$count(signInCodes)).toBe(0);
  });

  it('deletes an expired session and leaves its device a copy of the settings', async () => {
    const device = await server.api.registerDevice();
    const session = await signIn(server, device);
    await session.call(updatePrefsContract, { body: { scoring: false } });

    await pruneAfterDays(181);

    expect(await server.infrastructure.database.$count(sessions)).toBe(0);
    expect(await device.call(getPrefsContract)).toMatchObject({ scoring: false });
  });

  it('keeps the profile of an account that has no device left', async () => {
    const oldSession = await signIn(server, await server.api.registerDevice());
    await oldSession.call(updatePrefsContract, { body: { scoring: false } });

    await pruneAfterDays(401);

    const newSession = await signIn(server, await server.api.registerDevice(), oldSession.email);
    expect(await newSession.call(getPrefsContract)).toMatchObject({ scoring: false });
  });
});
