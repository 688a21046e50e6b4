import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  LINK_LIMITS,
  readDecoderMessage,
  type BackendMessage,
  type DecoderMessage,
} from '@afterglow/core/decoders/protocol';
import type { WebSocket } from 'ws';
import type { Logger } from '../platform/logger';
import type { Presence } from './presence';

const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Connection extends Presence {
  send(message: BackendMessage): void;
  close(why: keyof typeof CLOSE_CODES, detail: string): void;
}

/** Turns a decoder's socket into checked messages, and ends it if it misbehaves or falls silent. */
export function openConnection(
  socket: WebSocket,
  presence: Presence,
  log: Logger,
  onMessage: (connection: Connection, message: DecoderMessage) => void,
): Connection {
  const { decoderId } = presence;
  // The handshake counts, so that a decoder is pinged before it is judged.
  let framesThisBeat = 1;

  const connection: Connection = {
    ...presence,
    send(message) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(message));
    },
    close(why, detail) {
      if (why !== 'goingAway') log.info({ decoderId, detail }, 'closed a decoder link');
      socket.close(CLOSE_CODES[why], detail);
    },
  };

  function admitFrame(): boolean {
    if (socket.readyState !== socket.OPEN) return false;
    if (++framesThisBeat <= LINK_LIMITS.messagesPerHeartbeat) return true;
    connection.close('tooFast', 'Too many messages');
    return false;
  }

  const heartbeat = setInterval(() => {
    if (framesThisBeat === 0) return socket.terminate();
    framesThisBeat = 0;
    socket.ping();
  }, HEARTBEAT_MS);

  socket
    .on('ping', admitFrame)
    .on('pong', admitFrame)
    .on('message', (data: Buffer) => {
      if (!admitFrame()) return;
      const message = readDecoderMessage(data.toString());
      if ('problem' in message) connection.close('unreadable', message.problem);
      else onMessage(connection, message);
    })
    .on('error', (err) => log.info({ decoderId, err }, 'a decoder link failed'))
    .on('close', () => clearInterval(heartbeat));

  return connection;
}
