import ReconnectingWebSocket from 'partysocket/ws';
import type { Dependencies } from '../store/Dependencies';
import type { ClientFrame, ServerFrame } from './generatedApi';

/** Keeps an authenticated socket open, and returns the function that closes it. */
export function connectRealtime(
  { config, services, sessionToken }: Dependencies,
  onFrame: (frame: ServerFrame) => void,
): () => void {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/realtime`;
  const socket = new ReconnectingWebSocket(url, undefined, {
    WebSocket: services.network.WebSocket,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = async () => {
    const token = await sessionToken.readToken().catch(() => null);
    if (token) {
      const frame: ClientFrame = { event: 'authenticate', data: { token } };
      socket.send(JSON.stringify(frame));
    }
  };
  socket.onmessage = event => onFrame(JSON.parse(event.data));
  return () => socket.close();
}
