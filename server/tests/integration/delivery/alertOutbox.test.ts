import { range, uniq } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { claimDueAlerts } from '../../../src/db/alertLogRepository.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { listAlertsContract } from '../../../src/http/contracts/alerts.js';
import { recordAlerts } from '../../../src/services/delivery/alertLog.js';
import { buildAddressedAlert, storeAlerts } from '../../support/alertBuilders.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;
let device: DeviceClient;

beforeEach(async () => {
  server = await startTestServer({ skipInitialPoll: true });
  device = await server.api.registerDevice();
});
afterEach(() => server.stop());

async function deliverAlertsAfter(delayMs: number) {
  server.clock.advanceBy(delayMs);
  await server.runJob('deliverAlerts');
}

function buildNumberedAlerts(count: number) {
  return range(count).map(index => buildAddressedAlert(device, { dedupeKey: `key:${index}` }));
}

/** Claims the pending alerts and never finishes, as a killed worker does. */
async function startAbandonedDelivery() {
  server.pushSender.setOutcome(new Promise(() => undefined));
  void server.runJob('deliverAlerts');
  await vi.waitUntil(() => server.pushSender.pushes.length > 0, { timeout: MINUTE_MS });
  server.pushSender.setOutcome('accepted');
}

describe('recordAlerts', () => {
  it('records a key once per device', async () => {
    const otherDevice = await server.api.registerDevice();
    await storeAlerts(server, [buildAddressedAlert(device)]);

    const insertedCount = await storeAlerts(server, [
      buildAddressedAlert(device),
      buildAddressedAlert(otherDevice),
    ]);

    expect(insertedCount).toBe(1);
  });

  it("records nothing when the caller's transaction rolls back", async () => {
    const rolledBackTransaction = server.infrastructure.database.transaction(async transaction => {
      await recordAlerts(transaction, [buildAddressedAlert(device)], server.clock.now());
      transaction.rollback();
    });

    await expect(rolledBackTransaction).rejects.toThrow('Rollback');
    expect(await device.call(listAlertsContract)).toMatchObject({ alerts: [] });
  });
});

describe('GET /alerts', () => {
  it('lists the newest 100, newest first', async () => {
    await storeAlerts(server, buildNumberedAlerts(101));

    const { alerts } = await device.call(listAlertsContract);

    expect(alerts.map(alert => alert.dedupeKey)).toEqual(
      range(100, 0, -1).map(index => `key:${index}`),
    );
  });

  it('lists the alerts of a device that has no push token', async () => {
    const tokenlessDevice = await server.api.registerDevice({ pushToken: null });
    const alert = buildAddressedAlert(tokenlessDevice, { body: 'Ødegaard’s "XI" ⚽ \\ 100%' });
    await storeAlerts(server, [alert]);

    const { alerts } = await tokenlessDevice.call(listAlertsContract);

    expect(alerts).toMatchObject([{ ...alert.content, category: 'scoring' }]);
  });

  it("omits another device's alerts", async () => {
    await storeAlerts(server, [buildAddressedAlert(await server.api.registerDevice())]);

    expect(await device.call(listAlertsContract)).toMatchObject({ alerts: [] });
  });
});

describe('deliverAlerts', () => {
  it("sends an alert to the device's token once", async () => {
    const alert = buildAddressedAlert(device);
    await storeAlerts(server, [alert]);

    await deliverAlertsAfter(0);
    await deliverAlertsAfter(MINUTE_MS);

    const { dedupeKey, ...payload } = alert.content;
    expect(server.pushSender.pushes).toMatchObject([
      { token: { value: device.pushToken }, payload, dedupeKey },
    ]);
  });

  it('sends each alert once when runs overlap', async () => {
    await storeAlerts(server, buildNumberedAlerts(4_500));

    await Promise.all([deliverAlertsAfter(0), deliverAlertsAfter(0)]);

    const sentKeys = server.pushSender.pushes.map(push => push.dedupeKey);
    expect(sentKeys).toHaveLength(4_500);
    expect(uniq(sentKeys)).toHaveLength(4_500);
  });

  it('lists a silent alert without sending it', async () => {
    await storeAlerts(server, [{ ...buildAddressedAlert(device), isSilent: true }]);

    await deliverAlertsAfter(0);

    expect(server.pushSender.pushes).toEqual([]);
    expect(await device.call(listAlertsContract)).toMatchObject({ alerts: [{ isSilent: true }] });
  });

  it.each([
    { delayMs: 1_999, sendCount: 1 },
    { delayMs: 2_000, sendCount: 2 },
  ])(
    'has made $sendCount sends $delayMs ms after a retryable failure',
    async ({ delayMs, sendCount }) => {
      server.pushSender.setOutcome('retryable');
      await storeAlerts(server, [buildAddressedAlert(device)]);
      await deliverAlertsAfter(0);

      await deliverAlertsAfter(delayMs);

      expect(server.pushSender.pushes).toHaveLength(sendCount);
    },
  );

  it('does not send an expired alert', async () => {
    await storeAlerts(server, [
      buildAddressedAlert(device, { expiresAt: server.clock.now().toISOString() }),
    ]);

    await deliverAlertsAfter(1);

    expect(server.pushSender.pushes).toEqual([]);
  });

  it('skips an alert that is under a lease', async () => {
    await storeAlerts(server, [buildAddressedAlert(device)]);
    await startAbandonedDelivery();

    await deliverAlertsAfter(19_000);

    expect(server.pushSender.pushes).toHaveLength(1);
  });

  it('sends an alert again when its lease ends', async () => {
    await storeAlerts(server, [buildAddressedAlert(device)]);
    await startAbandonedDelivery();

    await deliverAlertsAfter(20_000);

    expect(server.pushSender.pushes).toHaveLength(2);
  });
});

describe('claimDueAlerts', () => {
  it('claims a goal before an older reminder', async () => {
    await storeAlerts(server, [
      buildAddressedAlert(device, { kind: 'waiverDeadline', dedupeKey: 'reminder' }),
    ]);
    server.clock.advanceBy(1_000);
    await storeAlerts(server, [buildAddressedAlert(device, { kind: 'goal' })]);
    const now = server.clock.now();

    const claims = await claimDueAlerts(server.infrastructure.database, {
      now,
      leaseEndsAt: now,
      limit: 1,
    });

    expect(claims).toMatchObject([{ alert: { kind: 'goal' } }]);
  });
});

describe('delivery metrics', () => {
  it('reports the age of the oldest pending alert as queue lag', async () => {
    await storeAlerts(server, [buildAddressedAlert(device)]);

    server.clock.advanceBy(7_000);

    expect(await server.infrastructure.metrics.metrics()).toContain(
      'draftside_alert_queue_lag_seconds 7\n',
    );
  });

  it('reports the time from recording to sending as latency', async () => {
    await storeAlerts(server, [buildAddressedAlert(device)]);

    await deliverAlertsAfter(3_000);

    expect(await server.infrastructure.metrics.metrics()).toContain(
      'draftside_alert_latency_seconds_sum 3\n',
    );
  });
});
