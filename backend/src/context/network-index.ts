import { ADDRESS_BITS, bitsOf, parseAddress } from './networks';

type Prefix = number | bigint;

/** Nearly every network has one household, which then costs no set. */
type Claimants = string | Set<string>;

/** An IPv4 prefix is kept as a small integer, which takes no memory of its own. */
function prefixOf(bits: bigint, width: number, length: number): Prefix {
  const prefix = bits >> BigInt(width - length);
  return width === ADDRESS_BITS.ipv4 ? Number(prefix) | 0 : prefix;
}

/** Households by network. A lookup is one hash probe for each prefix length in use. */
export function createNetworkIndex() {
  const tablesByLength = {
    ipv4: new Map<number, Map<Prefix, Claimants>>(),
    ipv6: new Map<number, Map<Prefix, Claimants>>(),
  };

  function placeOf(network: string) {
    const [start = '', written] = network.split('/');
    const address = parseAddress(start);
    if (!address) throw new Error(`${network} is not a network`);
    const kind = address.kind();
    const length = Number(written);
    const table = tablesByLength[kind].get(length) ?? new Map<Prefix, Claimants>();
    tablesByLength[kind].set(length, table);
    const prefix = prefixOf(bitsOf(address), ADDRESS_BITS[kind], length);
    return { table, prefix, claimants: table.get(prefix) };
  }

  return {
    claim(network: string, householdId: string) {
      const { table, prefix, claimants = householdId } = placeOf(network);
      if (claimants === householdId) table.set(prefix, householdId);
      else if (claimants instanceof Set) claimants.add(householdId);
      else table.set(prefix, new Set([claimants, householdId]));
    },

    release(network: string, householdId: string) {
      const { table, prefix, claimants } = placeOf(network);
      if (claimants === householdId) table.delete(prefix);
      else if (claimants instanceof Set) claimants.delete(householdId);
    },

    /** Null unless exactly one household's networks hold the address. */
    householdAt(text: string): string | null {
      const address = parseAddress(text);
      if (!address) return null;
      const kind = address.kind();
      const bits = bitsOf(address);
      let found: string | null = null;
      for (const [length, table] of tablesByLength[kind]) {
        const claimants = table.get(prefixOf(bits, ADDRESS_BITS[kind], length)) ?? [];
        for (const householdId of typeof claimants === 'string' ? [claimants] : claimants) {
          if (found !== null && found !== householdId) return null;
          found = householdId;
        }
      }
      return found;
    },
  };
}
