import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { LINK_PATH } from '@afterglow/core/decoders/protocol';
import { createBatcher } from '../platform/batching';
import type { Platform } from '../platform/feature';
import { limitedAddress } from '../platform/http/rate-limit';
import { credentialIn } from './credentials';
import { markConnected, type Presence } from './presence';

const MAX_WAITING = 2000;
const MAX_WRONG_CREDENTIALS_PER_MINUTE = 30;

/** Gives a function that answers an upgrade request with the decoder behind it, or a status. */
export function createHandshake(platform: Platform, nodeId: string) {
  const addressOf = limitedAddress(platform);
  const guesses = platform.rates.perMinute('credentials', MAX_WRONG_CREDENTIALS_PER_MINUTE);

  // After a restart every decoder calls at once. Those that arrive during a query share the next.
  const admissions = createBatcher(async (credentials: string[]) => {
    const admitted = await markConnected(platform, nodeId, credentials);
    return credentials.map((credential) => admitted.get(credential));
  });

  return async (request: IncomingMessage): Promise<Presence | number> => {
    if (request.url !== LINK_PATH) return 404;
    const credential = credentialIn(request.headers.authorization);
    if (!credential) return 401;

    const address = addressOf(request);
    if (guesses.usageOf(address).hits >= MAX_WRONG_CREDENTIALS_PER_MINUTE) return 429;
    const waiting = admissions.waiting();
    if (waiting.length >= MAX_WAITING || waiting.includes(credential)) return 503;

    const presence = await admissions.ask(credential);
    if (!presence) guesses.count(address);
    return presence ?? 401;
  };
}

export function refuseUpgrade(socket: Duplex, status: number) {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  socket.end(head, () => socket.destroy());
}
