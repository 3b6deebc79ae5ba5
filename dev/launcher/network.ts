import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { createServer as createTcpServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { LaunchError, type Service } from './lifecycle';
import { getLocalUrl, LOOPBACK_HOST } from './ports';

export interface HttpService extends Service {
  port: number;
  url: string;
}

/** Serves `listener` on the loopback interface. A `port` of 0 selects any free port. */
export async function startHttpServer(port: number, listener: RequestListener): Promise<HttpService> {
  // Without a keep-alive timeout, the server never closes an idle socket just as a client reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    port: boundPort,
    url: getLocalUrl(boundPort),
    close: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createTcpServer();
    server.once('error', () => resolve(true));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(false)));
  });
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new LaunchError(
        `Port ${port} is in use: stop the program that listens on it, or set BRIMFUL_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}

/** Returns the address that a phone connects to. Expo's own variable selects one of several networks. */
export function findLanAddress(): string {
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;

  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new LaunchError('--lan needs a network: connect to the same Wi-Fi as the phone.');
  }
  return networkInterface.address;
}
