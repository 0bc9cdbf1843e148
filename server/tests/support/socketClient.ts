import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { z } from 'zod';
import { serverMessageSchema, type clientMessageSchema } from '../../src/http/contracts/socket.js';
import type { ServerMessage } from '../../src/http/socket/connection.js';

type MessageType = ServerMessage['type'];
type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** Connects to /ws/updates until the current test ends. Every message is checked against the contract. */
export async function openSocket(baseUrl: string, options?: ClientOptions) {
  const webSocket = new WebSocket(`${baseUrl}/ws/updates`, options);
  const messages: ServerMessage[] = [];
  const closure = new Promise<{ code: number; reason: string }>(resolve =>
    webSocket.once('close', (code, reason) => resolve({ code, reason: reason.toString() })),
  );
  webSocket.on('message', (data: Buffer) =>
    messages.push(serverMessageSchema.parse(JSON.parse(data.toString()))),
  );
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());

  function sendMessage(message: z.input<typeof clientMessageSchema>) {
    webSocket.send(JSON.stringify(message));
  }

  function filterMessages<Type extends MessageType>(type: Type) {
    return messages.filter((message): message is MessageOfType<Type> => message.type === type);
  }

  /** Resolves to the message at `index` among those of `type`, counted from the connection's start. */
  async function waitForMessage<Type extends MessageType>(
    type: Type,
    index = 0,
  ): Promise<MessageOfType<Type>> {
    const message = filterMessages(type)[index];
    if (message) {
      return message;
    }
    await once(webSocket, 'message');
    return waitForMessage(type, index);
  }

  return {
    webSocket,
    sendMessage,
    waitForMessage,
    waitForClose: () => closure,

    /** Resolves to every message of `type` that the server has sent so far. */
    async collectMessages<Type extends MessageType>(type: Type) {
      const pongCount = filterMessages('pong').length;
      sendMessage({ type: 'ping' });
      await waitForMessage('pong', pongCount);
      return filterMessages(type);
    },
  };
}

export async function openDeviceSocket(
  baseUrl: string,
  { deviceSecret }: { deviceSecret: string },
) {
  const socket = await openSocket(baseUrl);
  socket.sendMessage({ type: 'authenticate', deviceSecret });
  await socket.waitForMessage('authenticated');
  return socket;
}
