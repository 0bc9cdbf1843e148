import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';
import type { ClientMessage, ServerMessage } from '../api/types';
import type { TeamKey } from '../stores/teamLinksStore';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MIN_RECONNECT_DELAY_MS = 500;
const RECONNECT_JITTER_MS = 1500;
const MAX_BACKOFF_EXPONENT = 5;

interface SocketOptions {
  apiUrl: string;
  deviceSecret: string;
  onMessage: (message: ServerMessage) => void;
  /** Called after every authentication but the first. */
  onReconnect: () => void;
}

export type UpdatesSocket = ReturnType<typeof openUpdatesSocket>;

/** The random base delay spreads the reconnections of all devices after a server restart. */
function createBackoff(): ExponentialBackoff {
  const baseDelayMs = MIN_RECONNECT_DELAY_MS + Math.round(Math.random() * RECONNECT_JITTER_MS);
  return new ExponentialBackoff(baseDelayMs, MAX_BACKOFF_EXPONENT);
}

export function openUpdatesSocket({ apiUrl, deviceSecret, onMessage, onReconnect }: SocketOptions) {
  let team: TeamKey | undefined;
  let isAuthenticated = false;
  let wasEverAuthenticated = false;
  let isAwaitingPong = false;
  let socket = openConnection();
  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);

  function openConnection(): Websocket {
    return new WebsocketBuilder(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/updates`)
      .withBackoff(createBackoff())
      .onOpen(() => sendMessage({ type: 'authenticate', deviceSecret }))
      .onMessage((_socket, event: { data: string }) =>
        handleMessage(JSON.parse(event.data) as ServerMessage),
      )
      .onClose(closedSocket => {
        if (closedSocket === socket) {
          resetConnectionState();
        }
      })
      .build();
  }

  function resetConnectionState(): void {
    isAuthenticated = false;
    isAwaitingPong = false;
  }

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendSubscription(): void {
    sendMessage({ type: 'subscribe', entryId: team?.entryId ?? null, season: team?.season });
  }

  function handleMessage(message: ServerMessage): void {
    isAwaitingPong = false;
    if (message.type === 'authenticated') {
      handleAuthentication();
    }
    onMessage(message);
  }

  function handleAuthentication(): void {
    isAuthenticated = true;
    sendSubscription();
    if (wasEverAuthenticated) {
      onReconnect();
    }
    wasEverAuthenticated = true;
  }

  function checkHeartbeat(): void {
    if (isAwaitingPong) {
      // A half-open connection emits no close event, so the library would not reconnect.
      socket.close();
      resetConnectionState();
      socket = openConnection();
    } else if (isAuthenticated) {
      isAwaitingPong = true;
      sendMessage({ type: 'ping' });
    }
  }

  return {
    deviceSecret,

    subscribeToTeam(nextTeam: TeamKey | undefined): void {
      const hasChanged = nextTeam !== team;
      team = nextTeam;
      if (hasChanged && isAuthenticated) {
        sendSubscription();
      }
    },

    close(): void {
      clearInterval(heartbeatTimer);
      socket.close();
    },
  };
}
