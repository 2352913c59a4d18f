import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  preview: 5173,
  api: 8000,
  loginApi: 8001,
  smtp: 2525,
  mailApi: 8025,
  metro: 8081,
};

export type Ports = typeof DEFAULT_PORTS;

async function listenOnPort(port: number): Promise<Server> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

/** Gives each service its port of `preferredPorts` if that is free, and any free port otherwise. */
export async function findFreePorts(
  preferredPorts: Partial<Ports> = {},
): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  const servers: Server[] = [];
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    const server = await listenOnPort(preferredPorts[name] ?? 0).catch(() =>
      listenOnPort(0),
    );
    ports[name] = (server.address() as AddressInfo).port;
    servers.push(server);
  }
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

export function formatLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
