import {
  BackendMessage,
  HEARTBEAT_MS,
  LINK_PATH,
  type DecoderMessage,
} from '@afterglow/core/decoders/protocol';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { createBox, type BoxOptions } from './box';

const TICK_MS = 100;
const RECONNECT_MS = 200;
const RECONNECT_AFTER_REFUSAL_MS = 10_000;

interface Options extends BoxOptions {
  backendUrl: string;
  credential: string;
  heartbeatMs?: number;
  /** How many times a message gets through, in either direction: 0 loses it and 2 repeats it. */
  copies?: (message: BackendMessage | DecoderMessage) => number;
}

export const DecoderControls = z.strictObject({
  /** False pulls the power plug, so that nothing is recorded. */
  online: z.boolean().optional(),
  /** False pulls only the network cable. */
  network: z.boolean().optional(),
  diskFull: z.boolean().optional(),
});
export type DecoderControls = z.infer<typeof DecoderControls>;

/** A box that reaches the backend as a real one does: over its own socket, with its credential. */
export function startSimulatedDecoder(options: Options) {
  const { backendUrl, credential, heartbeatMs = HEARTBEAT_MS, copies = () => 1 } = options;
  const box = createBox(options);
  const plugs = { online: true, network: true };
  let socket: WebSocket | null = null;
  let connectAt = 0;
  let reported = { status: '', at: 0 };

  function send(message: DecoderMessage) {
    if (socket?.readyState !== WebSocket.OPEN) return;
    for (let left = copies(message); left > 0; left--) socket.send(JSON.stringify(message));
  }

  function report({ evenIfSame }: { evenIfSame: boolean }) {
    const status = box.status();
    if (!evenIfSame && JSON.stringify(status) === reported.status) return;
    reported = { status: JSON.stringify(status), at: performance.now() };
    send(status);
  }

  function receive(message: BackendMessage) {
    for (let left = copies(message); left > 0; left--) {
      const answer = box.receive(message);
      if (answer) send(answer);
      report({ evenIfSame: message.type === 'schedule' });
    }
  }

  function connect() {
    const headers = { authorization: `Bearer ${credential}` };
    const opening = new WebSocket(new URL(LINK_PATH, backendUrl), { headers });
    let pauseMs = RECONNECT_MS;
    socket = opening
      .on('open', () => report({ evenIfSame: true }))
      .on('message', (data) => {
        if (socket === opening) receive(BackendMessage.parse(JSON.parse(String(data))));
      })
      .on('unexpected-response', (_request, { statusCode }) => {
        if (statusCode !== 503) pauseMs = RECONNECT_AFTER_REFUSAL_MS;
        opening.terminate();
      })
      // "close" follows every error.
      .on('error', () => {})
      .on('close', () => {
        if (socket !== opening) return;
        socket = null;
        connectAt = performance.now() + pauseMs;
      });
  }

  function disconnect() {
    socket?.terminate();
    socket = null;
  }

  function tick() {
    if (!plugs.online) return;
    box.advance();
    report({ evenIfSame: performance.now() - reported.at >= heartbeatMs });
    if (!socket && plugs.network && performance.now() >= connectAt) connect();
  }

  const ticking = setInterval(tick, TICK_MS);
  tick();

  return {
    box,
    /** Catches up with the clock now, and not at the next tick. */
    tick,
    /** The box as it sees itself. */
    view: () => ({
      ...plugs,
      ...box.state,
      connected: socket?.readyState === WebSocket.OPEN,
      freeStorageMin: box.status().freeStorageMin,
      recording: plugs.online ? box.running().map(({ title }) => title) : [],
      scheduled: box.schedule().length,
    }),
    control({ diskFull = box.state.diskFull, ...change }: DecoderControls) {
      box.advance(plugs.online);
      box.state.diskFull = diskFull;
      Object.assign(plugs, change);
      if (!plugs.online || !plugs.network) disconnect();
      tick();
    },
    stop() {
      clearInterval(ticking);
      disconnect();
    },
  };
}

export type SimulatedDecoder = ReturnType<typeof startSimulatedDecoder>;
