import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { LINK_PATH } from '@afterglow/core/decoders/protocol';
import { MINUTE } from '@afterglow/core/time';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Platform } from '../platform/feature';
import { limitedAddress } from '../platform/http/rate-limit';
import { credentialIn } from './credentials';
import { markConnected, type Presence } from './presence';

const MAX_WAITING = 2000;
const MAX_WRONG_CREDENTIALS_PER_MINUTE = 30;

/** Gives a function that answers an upgrade request with the decoder behind it, or a status. */
export function createHandshake(platform: Platform, nodeId: string) {
  // When every decoder reconnects at once, viewers must still get database connections.
  const inTurn = pLimit(3);
  const wrongByAddress = new LRUCache<string, number>({
    max: 10_000,
    ttl: MINUTE,
    noUpdateTTL: true,
  });

  return async (request: IncomingMessage): Promise<Presence | number> => {
    if (request.url !== LINK_PATH) return 404;
    const credential = credentialIn(request.headers.authorization);
    if (!credential) return 401;

    const address = limitedAddress(platform)(request);
    const wrongSoFar = () => wrongByAddress.get(address) ?? 0;
    if (wrongSoFar() >= MAX_WRONG_CREDENTIALS_PER_MINUTE) return 429;
    if (inTurn.pendingCount >= MAX_WAITING) return 503;

    const presence = await inTurn(() => markConnected(platform, nodeId, credential));
    if (!presence) wrongByAddress.set(address, wrongSoFar() + 1);
    return presence ?? 401;
  };
}

export function refuseUpgrade(socket: Duplex, status: number) {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  socket.end(head, () => socket.destroy());
}
