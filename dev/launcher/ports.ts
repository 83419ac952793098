import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { SetupError } from './script';

export const LOOPBACK_HOST = '127.0.0.1';

const defaultPorts = { DEV_API_PORT: 8080, DEV_PREVIEW_PORT: 8081, DEV_MAIL_PORT: 8025 };

type PortVariable = keyof typeof defaultPorts;

export function getPort(variable: PortVariable): number {
  const port = Number(process.env[variable] || defaultPorts[variable]);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${variable} must be 1 to 65535, got "${process.env[variable]}".`);
  }
  return port;
}

/** Binds and releases `port`, and returns the number that was bound. */
async function probePort(port: number, host: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0, LOOPBACK_HOST);
}

export function requireFreePort(variable: PortVariable, host = LOOPBACK_HOST): Promise<number> {
  const port = getPort(variable);
  return probePort(port, host).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}): stop the program that uses the port, or set ${variable}.`,
    );
  });
}
