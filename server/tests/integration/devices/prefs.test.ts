import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ALERT_CATEGORIES } from '../../../src/domain/alerts/alert.js';
import { getPrefsContract, updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ skipInitialPoll: true });
});
afterAll(() => server.stop());

describe('/prefs', () => {
  it('starts with every category on and quiet hours off', async () => {
    const device = await server.api.registerDevice();

    const prefs = await device.call(getPrefsContract);

    expect(ALERT_CATEGORIES.filter(category => !prefs[category])).toEqual([]);
    expect(prefs.quietHours.isEnabled).toBe(false);
  });

  it('keeps the settings that an update omits', async () => {
    const device = await server.api.registerDevice();
    const quietHours = { isEnabled: true, startMinute: 1320, endMinute: 480 };
    await device.call(updatePrefsContract, { body: { quietHours } });

    const prefs = await device.call(updatePrefsContract, { body: { injuries: false } });

    expect(prefs).toMatchObject({ quietHours, injuries: false, scoring: true });
  });

  it('applies every one of several concurrent updates', async () => {
    const device = await server.api.registerDevice();

    await Promise.all(
      ALERT_CATEGORIES.map(category =>
        device.call(updatePrefsContract, { body: { [category]: false } }),
      ),
    );

    const prefs = await device.call(getPrefsContract);
    expect(ALERT_CATEGORIES.filter(category => prefs[category])).toEqual([]);
  });

  it("leaves another device's settings unchanged", async () => {
    const device = await server.api.registerDevice();
    const otherDevice = await server.api.registerDevice();

    await device.call(updatePrefsContract, { body: { scoring: false } });

    expect(await otherDevice.call(getPrefsContract)).toMatchObject({ scoring: true });
  });
});
