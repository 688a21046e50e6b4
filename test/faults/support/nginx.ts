import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { apiClient } from '../../support/http';
import { freePort } from './tcp';

const SHIPPED = `${import.meta.dirname}/../../../deploy/nginx.conf`;

/** Stands in for the distribution's nginx.conf. */
const mainConfiguration = (dir) => `
  ${process.getuid() === 0 ? 'user root;' : ''}
  daemon off;
  worker_processes 2;
  pid ${dir}/nginx.pid;
  error_log ${dir}/main-error.log;
  events {}
  http {
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${dir}/${kind};`).join('')}
    include ${dir}/afterglow.conf;
  }`;

/** nginx on the shipped configuration, with nothing changed but its addresses and paths. */
export async function startNginx({ dir }, nodes) {
  const port = await freePort();
  const filledIn = (await readFile(SHIPPED, 'utf8'))
    .replace(/server 127\.0\.0\.1:4000(.*)/, (_line, rest) =>
      nodes.map(({ url }) => `server ${new URL(url).host}${rest}`).join('\n'),
    )
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen [::]:443', `listen unix:${dir}/second.sock`)
    .replaceAll('/etc/afterglow', path.dirname(process.env.NODE_EXTRA_CA_CERTS))
    .replaceAll('/var/cache/afterglow', `${dir}/cache`)
    .replaceAll('/var/log/nginx', dir);
  await writeFile(`${dir}/afterglow.conf`, filledIn);
  await writeFile(`${dir}/nginx.conf`, mainConfiguration(dir));

  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const nginx = spawn('nginx', ['-c', `${dir}/nginx.conf`], { env, stdio: 'inherit' });
  const closed = once(nginx, 'close');
  onTestFinished(() => (nginx.kill(), closed));

  const url = `https://127.0.0.1:${port}`;
  await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
  const read = (name) => readFile(`${dir}/${name}.log`, 'utf8');

  /** A GET from another loopback address, which is another viewer to nginx. */
  async function getFrom(localAddress, address, headers) {
    const [response] = await once(
      get(new URL(address, url), { localAddress, headers }),
      'response',
    );
    return { status: response.statusCode, body: await text(response) };
  }

  /** Calls as one new viewer after another, until one of them is sent to the node. */
  async function untilUsing(node) {
    const loggedBefore = (await read('afterglow')).length;
    let viewers = 0;
    await expect
      .poll(async () => {
        await getFrom(`127.0.1.${++viewers % 256}`, '/health');
        return (await read('afterglow')).slice(loggedBefore);
      })
      .toContain(`node="${new URL(node.url).host}" node_status="200"`);
  }

  return {
    url,
    api: (as) => apiClient(url, as),
    getFrom,
    untilUsing,
    logs: async () =>
      (await Promise.all(['afterglow', 'afterglow-error', 'main-error'].map(read))).join(''),
  };
}
