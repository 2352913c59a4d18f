import ReconnectingWebSocket from 'partysocket/ws';
import type { Dependencies } from '../store/Dependencies';
import type { ClientFrame, ServerFrame } from './generatedApi';

const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 20_000;

export interface RealtimeHandlers {
  onFrame(frame: ServerFrame): void;
  onClose(code: number): void;
  /** How long the socket may be idle before a ping checks it. */
  getHeartbeatIntervalMs(): number;
}

export interface RealtimeConnection {
  /** Pings an authenticated socket now. Replaces any other, without waiting for its backoff. */
  checkHealth(): void;
  close(): void;
}

/** Keeps an authenticated socket open, with backoff, jitter and a heartbeat. */
export function connectRealtime(
  { config, services, sessionToken }: Dependencies,
  handlers: RealtimeHandlers,
): RealtimeConnection {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/realtime`;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let responseTimer: ReturnType<typeof setTimeout> | undefined;
  let isAuthenticated = false;
  let socket = openSocket();

  function clearTimers(): void {
    clearTimeout(heartbeatTimer);
    clearTimeout(responseTimer);
    responseTimer = undefined;
  }

  /** Reconnects unless some frame arrives within `RESPONSE_TIMEOUT_MS`. */
  function sendRequest(frame: ClientFrame): void {
    if (socket.readyState === socket.OPEN) {
      socket.send(JSON.stringify(frame));
      responseTimer ??= setTimeout(replaceSocket, RESPONSE_TIMEOUT_MS);
    }
  }

  async function sendToken(): Promise<void> {
    // Without a token the server closes the socket, and the next attempt reads the keychain again.
    const token = await sessionToken.readToken().catch(() => null);
    if (token) {
      sendRequest({ event: 'authenticate', data: { token } });
    }
  }

  function sendPing(): void {
    sendRequest({ event: 'ping' });
  }

  function openSocket(): ReconnectingWebSocket {
    // The random factor spreads the reconnections of all phones after a server restart.
    const jitterFactor = 1 + 2 * Math.random();
    const newSocket = new ReconnectingWebSocket(url, undefined, {
      WebSocket: services.network.WebSocket,
      maxEnqueuedMessages: 0,
      connectionTimeout: RESPONSE_TIMEOUT_MS,
      minUptime: RESPONSE_TIMEOUT_MS,
      minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * jitterFactor,
      maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS * jitterFactor,
      reconnectionDelayGrowFactor: 2,
    });
    newSocket.onopen = sendToken;
    newSocket.onmessage = ({ data }) => {
      clearTimers();
      isAuthenticated = true;
      heartbeatTimer = setTimeout(sendPing, handlers.getHeartbeatIntervalMs());
      handlers.onFrame(JSON.parse(data));
    };
    newSocket.onclose = ({ code }) => {
      clearTimers();
      isAuthenticated = false;
      handlers.onClose(code);
    };
    return newSocket;
  }

  function closeSocket(): void {
    socket.close();
    // A socket that was already closing reports that later, when it may have been replaced.
    socket.onclose = null;
    isAuthenticated = false;
    clearTimers();
  }

  function replaceSocket(): void {
    closeSocket();
    socket = openSocket();
  }

  return {
    // The server answers a ping before `authenticate` with 4401, which would end the session.
    checkHealth: () => (isAuthenticated ? sendPing() : replaceSocket()),
    close: closeSocket,
  };
}
