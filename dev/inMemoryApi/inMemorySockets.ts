import type { ClientMessage, ServerMessage } from '@data/api/types';

const READY_STATES = { connecting: 0, open: 1, closed: 3 };

type Listener = (event: { data?: string }) => void;

/** The server side of /ws/updates, and a WebSocket class that connects to it. */
export function createInMemorySockets(isReachable: () => boolean) {
  const openSockets = new Set<InMemoryWebSocket>();
  const receivedMessages: ClientMessage[] = [];

  class InMemoryWebSocket {
    readonly OPEN = READY_STATES.open;
    readyState = READY_STATES.connecting;
    private readonly listeners = new Map<string, Listener>();

    constructor() {
      void Promise.resolve().then(() => this.completeHandshake());
    }

    addEventListener(type: string, listener: Listener): void {
      this.listeners.set(type, listener);
    }

    removeEventListener(type: string): void {
      this.listeners.delete(type);
    }

    send(json: string): void {
      if (!openSockets.has(this)) {
        return;
      }
      const message = JSON.parse(json) as ClientMessage;
      receivedMessages.push(message);
      if (message.type === 'authenticate') {
        this.deliverMessage({ type: 'authenticated' });
      } else if (message.type === 'ping') {
        this.deliverMessage({ type: 'pong', sentAt: new Date().toISOString() });
      }
    }

    close(): void {
      this.readyState = READY_STATES.closed;
      openSockets.delete(this);
      this.listeners.get('close')?.({});
    }

    deliverMessage(message: ServerMessage): void {
      this.listeners.get('message')?.({ data: JSON.stringify(message) });
    }

    private completeHandshake(): void {
      if (this.readyState === READY_STATES.closed || !isReachable()) {
        this.close();
        return;
      }
      this.readyState = READY_STATES.open;
      openSockets.add(this);
      this.listeners.get('open')?.({});
    }
  }

  return {
    WebSocket: InMemoryWebSocket as new () => unknown,
    receivedMessages,
    getOpenCount: () => openSockets.size,
    sendMessage: (message: ServerMessage) =>
      openSockets.forEach(socket => socket.deliverMessage(message)),
    closeAll: () => openSockets.forEach(socket => socket.close()),
    /** Leaves every connection half-open: the client receives nothing, not even a close event. */
    dropAllSilently: () => openSockets.clear(),
  };
}
