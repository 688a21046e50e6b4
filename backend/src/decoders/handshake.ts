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
  const addressOf = limitedAddress(platform);
  const wrongByAddress = new LRUCache<string, number>({
    max: 10_000,
    ttl: MINUTE,
    noUpdateTTL: true,
  });

  // After a restart every decoder calls at once. Those that arrive during a query share the next.
  const inTurn = pLimit(1);
  const waiting = new Set<string>();
  let nextBatch = Promise.resolve(new Map<string, Presence>());

  async function admit(credential: string) {
    if (waiting.add(credential).size === 1) {
      nextBatch = inTurn(() => {
        const credentials = [...waiting];
        waiting.clear();
        return markConnected(platform, nodeId, credentials);
      });
    }
    return (await nextBatch).get(credential);
  }

  return async (request: IncomingMessage): Promise<Presence | number> => {
    if (request.url !== LINK_PATH) return 404;
    const credential = credentialIn(request.headers.authorization);
    if (!credential) return 401;

    const address = addressOf(request);
    const wrongSoFar = () => wrongByAddress.get(address) ?? 0;
    if (wrongSoFar() >= MAX_WRONG_CREDENTIALS_PER_MINUTE) return 429;
    if (waiting.size >= MAX_WAITING || waiting.has(credential)) return 503;

    const presence = await admit(credential);
    if (!presence) wrongByAddress.set(address, wrongSoFar() + 1);
    return presence ?? 401;
  };
}

export function refuseUpgrade(socket: Duplex, status: number) {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  socket.end(head, () => socket.destroy());
}
