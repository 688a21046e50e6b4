import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listening {
  url: string;
  port: number;
  /** Takes no new connections, and gives requests in flight this long to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(server: Server, port: number, host: string): Promise<Listening> {
  await once(server.listen(port, host), 'listening');
  const bound = server.address() as AddressInfo;
  return {
    url: `http://${bound.family === 'IPv6' ? `[${bound.address}]` : bound.address}:${bound.port}`,
    port: bound.port,
    async close(graceMs = 0) {
      // A connection that is busy now must not be used much longer, or it would be cut mid-request.
      server.keepAliveTimeout = 1;
      server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
      // Upgraded sockets would hold "close" back for ever; their owner ends them afterwards.
      await once(server.close(), 'close', { signal: AbortSignal.timeout(graceMs) }).catch(() =>
        server.closeAllConnections(),
      );
    },
  };
}
