import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deviceSockets } from '../../../src/db/schema/devices.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { publishDeviceMessages } from '../../../src/services/delivery/socketRelay.js';
import { openDeviceSocket, openSocket } from '../../support/socketClient.js';
import { startTestServer } from '../../support/testServer.js';

const HEARTBEAT_INTERVAL_MS = 30_000;

async function startServer(environment: Record<string, string> = {}) {
  const server = await startTestServer({ skipInitialPoll: true, environment });
  onTestFinished(() => server.stop());
  return server;
}

function startServerWithFakeIntervals() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  return startServer();
}

describe('socket authentication', () => {
  it('accepts the device secret in the upgrade request', async () => {
    const server = await startServer();
    const { deviceSecret } = await server.api.registerDevice();

    const socket = await openSocket(server.url, { headers: { 'X-Device-Secret': deviceSecret } });

    expect(await socket.collectMessages('authenticated')).toHaveLength(1);
  });

  it('closes on an unknown secret', async () => {
    const server = await startServer();
    const socket = await openSocket(server.url);

    socket.sendMessage({ type: 'authenticate', deviceSecret: 'unknown' });

    expect(await socket.waitForClose()).toEqual({ code: 1008, reason: 'deviceUnauthorized' });
  });
});

describe('socket limits', () => {
  it.each(['not JSON', '{"type":"subscribe","entryId":-1}'])(
    'closes on the message %s',
    async text => {
      const server = await startServer();
      const socket = await openSocket(server.url);

      socket.webSocket.send(text);

      expect(await socket.waitForClose()).toEqual({ code: 1008, reason: 'invalidRequest' });
    },
  );

  it('closes on a message over 1,024 bytes', async () => {
    const server = await startServer();
    const socket = await openSocket(server.url);

    socket.webSocket.send('x'.repeat(1_025));

    expect(await socket.waitForClose()).toMatchObject({ code: 1009 });
  });

  it('closes on more than 120 messages a minute', async () => {
    const server = await startServer();
    const socket = await openSocket(server.url);

    for (let messageIndex = 0; messageIndex <= 120; messageIndex += 1) {
      socket.sendMessage({ type: 'ping' });
    }

    expect(await socket.waitForClose()).toEqual({ code: 1008, reason: 'rateLimited' });
  });

  it("closes a device's oldest socket when it opens a fourth", async () => {
    const server = await startServer();
    const device = await server.api.registerDevice();
    const oldestSocket = await openDeviceSocket(server.url, device);

    await Promise.all(Array.from({ length: 3 }, () => openDeviceSocket(server.url, device)));

    expect(await oldestSocket.waitForClose()).toEqual({ code: 1008, reason: 'socketLimitReached' });
  });

  it('drops a socket that stops reading', async () => {
    const server = await startServer();
    const { database } = server.infrastructure;
    const device = await server.api.registerDevice();
    const socket = await openDeviceSocket(server.url, device);
    const message = { type: 'profileChanged', padding: 'x'.repeat(7_000) } as const;
    const batch = Array.from({ length: 100 }, () => ({ deviceId: device.deviceId, message }));
    socket.webSocket.pause();

    while ((await database.$count(deviceSockets)) > 0) {
      await publishDeviceMessages(database, batch);
    }
    socket.webSocket.resume();

    expect(await socket.waitForClose()).toMatchObject({ code: 1006 });
  });

  it('answers 503 past MAX_SOCKET_COUNT', async () => {
    const server = await startServer({ MAX_SOCKET_COUNT: '1' });
    await openSocket(server.url);

    await expect(openSocket(server.url)).rejects.toThrow('503');
  });

  it('limits each address that a trusted proxy reports separately', async () => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    const openForwardedSocket = (address: string) =>
      openSocket(server.url, { headers: { 'X-Forwarded-For': address } });
    await openForwardedSocket('192.0.2.1');
    await openForwardedSocket('192.0.2.2');

    await expect(openForwardedSocket('192.0.2.1')).rejects.toThrow('429');
  });

  it('accepts no socket in a worker process', async () => {
    const server = await startServer({ PROCESS_ROLE: 'worker' });

    await expect(openSocket(server.url)).rejects.toThrow('404');
  });
});

describe('socket lifetime', () => {
  it('drops a socket that misses a heartbeat', async () => {
    const server = await startServerWithFakeIntervals();
    const socket = await openSocket(server.url, { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await socket.waitForClose()).toMatchObject({ code: 1006 });
  });

  it('keeps a socket that answers the heartbeat', async () => {
    const server = await startServerWithFakeIntervals();
    const socket = await openSocket(server.url);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(socket.webSocket, 'ping');
    await socket.collectMessages('pong');

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.collectMessages('pong')).toHaveLength(2);
  });

  it('asks a device to reconnect after the LISTEN connection was lost', async () => {
    const server = await startServer();
    const socket = await openDeviceSocket(server.url, await server.api.registerDevice());

    await server.infrastructure.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen %'`);

    expect(await socket.waitForClose()).toMatchObject({ code: 1012 });
  });

  it('deletes the presence row of a closed socket', async () => {
    const server = await startServer();
    const { database } = server.infrastructure;
    const socket = await openDeviceSocket(server.url, await server.api.registerDevice());

    socket.webSocket.close();

    await expect.poll(() => database.$count(deviceSockets), { timeout: MINUTE_MS }).toBe(0);
  });

  it('closes sockets with status 1001 on shutdown', async () => {
    const server = await startServer();
    const socket = await openSocket(server.url);

    await server.restart();

    expect(await socket.waitForClose()).toMatchObject({ code: 1001 });
  });

  it('reports the open sockets as a metric', async () => {
    const server = await startServer();

    await openSocket(server.url);

    expect(await server.infrastructure.metrics.metrics()).toContain('draftside_open_sockets 1\n');
  });
});
