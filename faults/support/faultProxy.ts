import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/launcher/ports';

/** `down` resets every connection. `stalled` keeps them open and passes no byte. */
export type ProxyMode = 'up' | 'down' | 'stalled';

/** A TCP proxy on loopback, between the API processes and one service of the test. */
export class FaultProxy {
  private mode: ProxyMode = 'up';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.accept(socket));

  private constructor(private readonly targetUrl: string) {}

  static async start(targetUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(targetUrl);
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  /** The target's URL with the proxy's port. */
  get url(): string {
    const url = new URL(this.targetUrl);
    url.port = String((this.server.address() as AddressInfo).port);
    return url.href;
  }

  /** A stalled connection stays silent after `up`, as one to a host that has failed over does. */
  setMode(mode: ProxyMode): void {
    this.mode = mode;
    for (const socket of this.sockets) {
      if (mode === 'down') socket.destroy();
      if (mode === 'stalled') socket.unpipe();
    }
  }

  async stop(): Promise<void> {
    this.setMode('down');
    await once(this.server.close(), 'close');
  }

  private accept(client: Socket): void {
    this.trackSocket(client);
    if (this.mode === 'down') client.resetAndDestroy();
    if (this.mode !== 'up') return;
    const port = Number(new URL(this.targetUrl).port);
    const upstream = connect({ port, host: LOOPBACK_HOST, noDelay: true });
    this.trackSocket(upstream);
    client.on('error', () => upstream.destroy()).pipe(upstream);
    upstream.on('error', () => client.destroy()).pipe(client);
  }

  private trackSocket(socket: Socket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket)).on('error', () => socket.destroy());
  }
}
