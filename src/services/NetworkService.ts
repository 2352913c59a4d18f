import type { AxiosAdapter } from 'axios';

export interface NetworkService {
  httpAdapter: AxiosAdapter;
  WebSocket: new (url: string) => unknown;
  /** The value can be wrong either way: use it to start an attempt, never to prevent one. */
  onConnectivityChange(listener: (isOnline: boolean) => void): void;
}
