import { isIPv4, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export type Address = ipaddr.IPv4 | ipaddr.IPv6;

export const ADDRESS_BITS = { ipv4: 32, ipv6: 128 };

// A wider one is a slip of the hand that would put strangers in somebody's home.
const SHORTEST_PREFIX = { ipv4: 8, ipv6: 32 };

/** An IPv4 address in IPv6 form is read as IPv4. Null for anything that is not an address. */
export function parseAddress(text: string): Address | null {
  // The library's parser takes microseconds, which the usual forms need not pay for every network.
  const dotted = text.replace(/^::ffff:/, '');
  if (isIPv4(dotted)) return new ipaddr.IPv4(dotted.split('.').map(Number));
  return isIPv6(text) ? ipaddr.process(text.replace(/%.*/, '')) : null;
}

/** An address or a prefix as an operator types it, turned into its one CIDR spelling. */
export const Network = z.string().transform((text, context) => {
  function refuse(problem: string) {
    context.addIssue(`${JSON.stringify(text.slice(0, 60))} ${problem}`);
    return z.NEVER;
  }

  const [, written = '', writtenLength] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const address = parseAddress(written);
  const writtenBits = written.includes(':') ? ADDRESS_BITS.ipv6 : ADDRESS_BITS.ipv4;
  const hostBits = writtenBits - Number(writtenLength ?? writtenBits);
  if (!address || hostBits < 0) return refuse('is not an IP address or prefix');

  const kind = address.kind();
  const length = ADDRESS_BITS[kind] - hostBits;
  if (length < SHORTEST_PREFIX[kind]) return refuse('is too wide for one household');
  if (BigInt.asUintN(hostBits, bitsOf(address)) !== 0n) {
    return refuse("is not the start of a prefix. Give the address alone, or the prefix's first");
  }
  return `${address.toString()}/${length}`;
});

export const NetworkList = z
  .string()
  .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
  .pipe(z.array(Network));

export function bitsOf(address: Address): bigint {
  return address instanceof ipaddr.IPv4
    ? BigInt(address.octets.reduce((bits, octet) => bits * 256 + octet))
    : address.parts.reduce((bits, part) => (bits << 16n) | BigInt(part), 0n);
}
