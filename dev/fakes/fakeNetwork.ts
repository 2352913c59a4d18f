import type { AxiosAdapter } from 'axios';
import type { NetworkService } from '../../src/services/NetworkService';
import type { FakeDevice } from './FakeDevice';

interface ClosableSocket {
  close(): void;
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  WebSocket: new (url: string) => ClosableSocket;
}

/** Passes traffic to `transport`, except in airplane mode. */
export function createFakeNetwork(
  device: FakeDevice,
  transport: Transport,
): NetworkService {
  const sockets: ClosableSocket[] = [];

  function requireConnection(): void {
    if (device.state.isAirplaneMode) {
      throw new Error('The device is in airplane mode.');
    }
  }

  device.observeField('isAirplaneMode', () =>
    sockets.splice(0).forEach(socket => socket.close()),
  );

  return {
    async httpAdapter(request) {
      requireConnection();
      return transport.httpAdapter(request);
    },
    WebSocket: class extends transport.WebSocket {
      constructor(url: string) {
        requireConnection();
        super(url);
        sockets.push(this);
      }
    },
    onConnectivityChange(listener) {
      listener(!device.state.isAirplaneMode);
      device.observeField('isAirplaneMode', isAirplaneMode =>
        listener(!isAirplaneMode),
      );
    },
  };
}
