import { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { finished, type Duplex } from 'node:stream';
import {
  HEARTBEAT_MS,
  LINK_LIMITS,
  type DecoderMessage,
  type DecoderStatus,
  type TuneResult,
} from '@afterglow/core/decoders/protocol';
import { SECOND } from '@afterglow/core/time';
import { WebSocketServer } from 'ws';
import type { Platform } from '../platform/feature';
import { startLoop } from '../platform/loop';
import { openConnection, type Connection } from './connection';
import { createHandshake, refuseUpgrade } from './handshake';
import { findDismissed, leaseNode, markDisconnected, type Presence } from './presence';
import { CREDENTIALS_CHANGED } from './registry';

const SOCKET_LIMITS = { maxPayload: LINK_LIMITS.messageBytes, closeTimeout: 2 * SECOND };

type Messages = { status: [Connection, DecoderStatus]; 'tune-result': [Connection, TuneResult] };

/** The decoders that are connected to this node. */
export interface DecoderLink {
  nodeId: string;
  messages: EventEmitter<Messages>;
  /** By decoder id. */
  connections: ReadonlyMap<string, Connection>;
  onUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  stop(): Promise<void>;
}

export async function startDecoderLink(platform: Platform): Promise<DecoderLink> {
  const { db, log } = platform;
  const node = await leaseNode(platform);
  const shakeHands = createHandshake(platform, node.id);
  const server = new WebSocketServer({ noServer: true, ...SOCKET_LIMITS });
  const messages = new EventEmitter<Messages>();
  const connections = new Map<string, Connection>();
  const ended: Presence[] = [];

  const departures = startLoop(log, 'decoder departures', HEARTBEAT_MS, async () => {
    const batch = [...ended];
    if (batch.length > 0) await markDisconnected(platform, batch);
    ended.splice(0, batch.length);
  });

  const dismissals = startLoop(log, 'decoder dismissals', HEARTBEAT_MS, async () => {
    for (const connection of await findDismissed(db, [...connections.values()]))
      dismiss(connection);
  });
  platform.announcements.on(CREDENTIALS_CHANGED, dismissals.wake);

  function dismiss(connection: Connection | undefined) {
    connection?.close('dismissed', 'Revoked, or connected elsewhere');
  }

  function dispatch(connection: Connection, message: DecoderMessage) {
    if (message.type === 'status') messages.emit('status', connection, message);
    else messages.emit('tune-result', connection, message);
  }

  async function accept(request: IncomingMessage, socket: Duplex, head: Buffer) {
    const presence = await shakeHands(request);
    if (typeof presence === 'number') return refuseUpgrade(socket, presence);
    const { id, decoderId } = presence;

    // Also for a socket that ended while it waited, or whose upgrade turns out to be malformed.
    finished(socket, () => {
      if (connections.get(decoderId)?.id === id) connections.delete(decoderId);
      ended.push(presence);
      departures.wake();
    });
    server.handleUpgrade(request, socket, head, (webSocket) => {
      dismiss(connections.get(decoderId));
      connections.set(decoderId, openConnection(webSocket, presence, log, dispatch));
    });
  }

  return {
    nodeId: node.id,
    messages,
    connections,
    onUpgrade(request, socket, head) {
      socket.on('error', () => socket.destroy());
      accept(request, socket, head).catch((err: unknown) => {
        log.warn({ err }, 'could not admit a decoder');
        refuseUpgrade(socket, 503);
      });
    },
    async stop() {
      server.close();
      for (const connection of connections.values()) connection.close('goingAway', 'Restarting');
      await Promise.all([departures.stop(), dismissals.stop(), node.release()]);
    },
  };
}
