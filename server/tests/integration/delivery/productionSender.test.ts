import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startMockGateway, type MockGateway } from '../../../dev/mockGateway.js';
import type { AddressedAlert } from '../../../src/domain/alerts/delivery.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { listAlertsContract } from '../../../src/http/contracts/alerts.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { createPushSender } from '../../../src/modules/productionPushSender.js';
import { buildAddressedAlert, storeAlerts } from '../../support/alertBuilders.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { openDeviceSocket } from '../../support/socketClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const PUSH_TOKEN = 'ios-token';

let gateway: MockGateway;
let server: TestServer;
let device: DeviceClient;

beforeEach(async () => {
  gateway = await startMockGateway();
  server = await startTestServer({
    skipInitialPoll: true,
    createPushSender,
    environment: { PUSH_GATEWAY_URL: gateway.url },
  });
  device = await server.api.registerDevice({ platform: 'ios', pushToken: PUSH_TOKEN });
});
afterEach(async () => {
  await server.stop();
  await gateway.stop();
});

async function deliverAlerts(...alerts: AddressedAlert[]) {
  await storeAlerts(server, alerts);
  await server.runJob('deliverAlerts');
}

async function runRetries() {
  server.clock.advanceBy(MINUTE_MS);
  await server.runJob('deliverAlerts');
}

describe('delivery over the WebSocket', () => {
  it("reaches the device's socket and no other", async () => {
    const socket = await openDeviceSocket(server.url, device);
    const otherSocket = await openDeviceSocket(server.url, await server.api.registerDevice());
    const alert = buildAddressedAlert(device);

    await deliverAlerts(alert);

    expect(await socket.collectMessages('alert')).toMatchObject([{ alert: alert.content }]);
    expect(await otherSocket.collectMessages('alert')).toEqual([]);
  });

  it.each(['socket:device', null])(
    'bypasses the gateway for the push token %s',
    async pushToken => {
      const socketDevice = await server.api.registerDevice({ pushToken });
      const socket = await openDeviceSocket(server.url, socketDevice);

      await deliverAlerts(buildAddressedAlert(socketDevice));

      expect(await socket.collectMessages('alert')).toHaveLength(1);
      expect(gateway.requests).toEqual([]);
    },
  );

  it('delivers a batch larger than one NOTIFY in order', async () => {
    const socket = await openDeviceSocket(server.url, device);
    const dedupeKeys = range(50).map(index => `key:${index}`);

    await deliverAlerts(...dedupeKeys.map(dedupeKey => buildAddressedAlert(device, { dedupeKey })));

    const messages = await socket.collectMessages('alert');
    expect(messages.map(message => message.alert.dedupeKey)).toEqual(dedupeKeys);
  });

  it('shortens a body that is too long for a push', async () => {
    const socket = await openDeviceSocket(server.url, device);

    await deliverAlerts(buildAddressedAlert(device, { body: '⚽'.repeat(5_000) }));

    expect(await socket.collectMessages('alert')).toMatchObject([
      { alert: { body: '⚽'.repeat(1_000) } },
    ]);
  });

  it('delivers once while the gateway is down and retried', async () => {
    const socket = await openDeviceSocket(server.url, device);
    gateway.setOutage(503);

    await deliverAlerts(buildAddressedAlert(device));
    await runRetries();

    expect(gateway.requests).toHaveLength(2);
    expect(await socket.collectMessages('alert')).toHaveLength(1);
  });
});

describe('delivery through the gateway', () => {
  it('posts an iOS alert with the dedupe key as its collapse id', async () => {
    const alert = buildAddressedAlert(device);
    const { title, body, dedupeKey, link, expiresAt } = alert.content;

    await deliverAlerts(alert);

    expect(gateway.acceptedNotifications).toMatchObject([
      {
        tokens: [PUSH_TOKEN],
        platform: 1,
        topic: 'app.draftside',
        production: true,
        title,
        message: body,
        collapse_id: dedupeKey,
        expiration: Date.parse(expiresAt) / 1000,
        data: { dedupeKey, link },
      },
    ]);
  });

  it('posts an Android token with its platform and no topic', async () => {
    await deliverAlerts(
      buildAddressedAlert(await server.api.registerDevice({ platform: 'android' })),
    );

    expect(gateway.acceptedNotifications).toMatchObject([{ platform: 2 }]);
    expect(gateway.acceptedNotifications[0]).not.toHaveProperty('topic');
  });

  it('posts at most 100 notifications a request', async () => {
    await deliverAlerts(
      ...range(250).map(index => buildAddressedAlert(device, { dedupeKey: `key:${index}` })),
    );

    expect(gateway.requests).toHaveLength(3);
    expect(gateway.acceptedNotifications).toHaveLength(250);
  });

  it('marks only the accepted alert of a request as pushed', async () => {
    const otherDevice = await server.api.registerDevice({ platform: 'ios' });
    gateway.failToken(PUSH_TOKEN, 'TooManyRequests');

    await deliverAlerts(buildAddressedAlert(device), buildAddressedAlert(otherDevice));

    expect(await device.call(listAlertsContract)).toMatchObject({ alerts: [{ wasPushed: false }] });
    expect(await otherDevice.call(listAlertsContract)).toMatchObject({
      alerts: [{ wasPushed: true }],
    });
  });

  it.each(['Unregistered', 'BadDeviceToken'])('stops using a token after %s', async error => {
    gateway.failToken(PUSH_TOKEN, error);
    await deliverAlerts(buildAddressedAlert(device));

    await deliverAlerts(buildAddressedAlert(device, { dedupeKey: 'next' }));
    await runRetries();

    expect(gateway.requests).toHaveLength(1);
  });

  it('uses a refused token again after the device registers it again', async () => {
    gateway.failToken(PUSH_TOKEN, 'BadDeviceToken');
    await deliverAlerts(buildAddressedAlert(device));
    gateway.restoreToken(PUSH_TOKEN);

    await device.call(registerDeviceContract, {
      body: { platform: 'ios', pushToken: PUSH_TOKEN, pushEnvironment: 'development' },
    });
    await deliverAlerts(buildAddressedAlert(device, { dedupeKey: 'next' }));

    expect(gateway.acceptedNotifications).toMatchObject([
      { collapse_id: 'next', development: true },
    ]);
  });

  it.each([
    'TooManyRequests',
    'ServiceUnavailable',
    'max capacity reached',
    'InvalidProviderToken',
  ])('retries after %s', async error => {
    gateway.failToken(PUSH_TOKEN, error);
    await deliverAlerts(buildAddressedAlert(device));
    gateway.restoreToken(PUSH_TOKEN);

    await runRetries();

    expect(gateway.acceptedNotifications).toHaveLength(1);
  });

  it('does not retry after PayloadTooLarge', async () => {
    gateway.failToken(PUSH_TOKEN, 'PayloadTooLarge');
    await deliverAlerts(buildAddressedAlert(device));

    await runRetries();

    expect(gateway.requests).toHaveLength(1);
  });

  it('pauses requests after a configuration error', async () => {
    gateway.failToken(PUSH_TOKEN, 'InvalidProviderToken');
    await deliverAlerts(buildAddressedAlert(device));

    await deliverAlerts(buildAddressedAlert(device, { dedupeKey: 'next' }));

    expect(gateway.requests).toHaveLength(1);
  });

  it('pauses requests after one times out', async () => {
    gateway.setOutage('hang');
    await deliverAlerts(buildAddressedAlert(device));

    await deliverAlerts(buildAddressedAlert(device, { dedupeKey: 'next' }));

    expect(gateway.requests).toHaveLength(1);
  });

  it.each([503, 'connectionReset'] as const)(
    'sends only the unexpired alert after an outage (%s)',
    async outage => {
      const expiresAt = server.clock.now().toISOString();
      gateway.setOutage(outage);
      await deliverAlerts(
        buildAddressedAlert(device, { dedupeKey: 'expired', expiresAt }),
        buildAddressedAlert(device, { dedupeKey: 'unexpired' }),
      );
      gateway.setOutage(null);

      await runRetries();

      expect(gateway.acceptedNotifications).toMatchObject([{ collapse_id: 'unexpired' }]);
    },
  );
});
