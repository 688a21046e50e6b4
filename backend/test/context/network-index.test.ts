import { BlockList } from 'node:net';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { expect, test } from 'vitest';
import { createNetworkIndex } from '../../src/context/network-index';
import { Network } from '../../src/context/networks';

// Few enough addresses that networks often nest and collide.
const nibble = fc.nat(15);
const address = fc.oneof(
  fc.tuple(fc.constantFrom(10, 203), nibble).map(([first, last]) => `${first}.0.113.${last}`),
  fc.tuple(nibble, fc.nat(1)).map(([net, host]) => `2001:db8:aa:${net.toString(16)}80::${host}`),
);
const network = fc.tuple(address, fc.nat(3)).map(([start, width]) => {
  const isV6 = start.includes(':');
  const length = (isV6 ? [128, 64, 56, 54] : [32, 31, 30, 28])[width];
  return `${ipaddr[isV6 ? 'IPv6' : 'IPv4'].networkAddressFromCIDR(`${start}/${length}`)}/${length}`;
});
const step = fc.tuple(
  fc.constantFrom('claim', 'claim', 'release'),
  network,
  fc.constantFrom('A', 'B', 'C'),
);

function holds(cidr, candidate) {
  const familyOf = (text) => (text.includes(':') ? 'ipv6' : 'ipv4');
  const [start, length] = cidr.split('/');
  const list = new BlockList();
  list.addSubnet(start, Number(length), familyOf(start));
  return list.check(candidate, familyOf(candidate));
}

test('the index agrees with a search of every claim, whatever was claimed and released', () => {
  fc.assert(
    fc.property(
      fc.array(step, { size: 'medium', maxLength: 30 }),
      fc.array(address),
      (steps, asked) => {
        const index = createNetworkIndex();
        const claims = new Map();
        for (const [action, cidr, household] of steps) {
          index[action](cidr, household);
          claims.set(cidr + household, { cidr, household, held: action === 'claim' });
        }
        for (const candidate of asked) {
          const matches = [...claims.values()].filter(
            ({ cidr, held }) => held && holds(cidr, candidate),
          );
          const [only = null, ...others] = new Set(matches.map(({ household }) => household));
          expect(index.householdAt(candidate)).toBe(others.length === 0 ? only : null);
        }
      },
    ),
  );
});

test.each([
  ['203.0.113.7', '203.0.113.7/32'],
  ['203.0.113.8/29', '203.0.113.8/29'],
  ['::ffff:203.0.113.7', '203.0.113.7/32'],
  ['::FFFF:203.0.113.0/120', '203.0.113.0/24'],
  ['2001:0DB8:00aa:bb00:0::/56', '2001:db8:aa:bb00::/56'],
])('the network %s is stored as %s', (typed, stored) => {
  expect(Network.parse(typed)).toBe(stored);
});

test.each([
  ['203.0.113', 'not an IP address'],
  ['203.0.113.010', 'not an IP address'],
  ['203.0.113.7/33', 'not an IP address'],
  ['203.0.113.7/24', 'not the start of a prefix'],
  ['0.0.0.0/0', 'too wide'],
  ['2000::/3', 'too wide'],
])('the network %s is refused', (typed, reason) => {
  expect(Network.safeParse(typed).error.issues[0].message).toContain(reason);
});
