import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';

/** Reads X-Forwarded-For from the right, believing only the operator's own proxies. */
export function sourceAddressBehind(trustedProxies: string[]) {
  if (trustedProxies.length === 0)
    return ({ socket }: IncomingMessage) => socket.remoteAddress ?? '';
  const trusts = proxyAddress.compile(trustedProxies);
  return (request: IncomingMessage) => proxyAddress(request, trusts);
}
