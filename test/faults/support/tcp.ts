import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** For a program that cannot choose its own. */
export async function freePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** A line to the server at `targetUrl` that a test can break. `url` is the address through it. */
export async function startBreakableLine(targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const serverSides = new Set();
  let isFrozen = false;
  let breaksOn = null;

  function carry(from, to) {
    sockets.add(from);
    from
      .on('data', (bytes) => {
        if (breaksOn?.test(bytes.toString('latin1'))) from.destroy();
        else to.write(bytes);
      })
      .on('error', () => {})
      .on('close', () => {
        sockets.delete(from);
        to.end();
      });
    if (isFrozen) from.pause();
  }

  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: hostname, port: Number(port || defaultPort), noDelay: true });
    serverSides.add(far);
    carry(near, far);
    carry(far, near);
  });
  const host = `127.0.0.1:${await listenOnLoopback(server)}`;

  const line = {
    url: Object.assign(new URL(targetUrl), { host }).href,
    /** Ends any connection at the moment that it carries matching bytes. */
    breakOn: (pattern) => void (breaksOn = pattern),
    cut() {
      breaksOn = /^/;
      for (const socket of sockets) socket.destroy();
    },
    /** Carries nothing, and tells neither end. */
    freeze() {
      isFrozen = true;
      for (const socket of sockets) socket.pause();
    },
    /** As in a failover: the open connections are forgotten without a word, and new ones work. */
    strand() {
      for (const socket of sockets) socket.removeAllListeners('data').removeAllListeners('close');
      for (const socket of serverSides) socket.destroy();
    },
    restore() {
      [isFrozen, breaksOn] = [false, null];
      for (const socket of sockets) socket.resume();
    },
  };
  onTestFinished(() => {
    server.close();
    line.cut();
  });
  return line;
}
