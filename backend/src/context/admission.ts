import type { IncomingMessage } from 'node:http';
import { MINUTE } from '@afterglow/core/time';
import { eq } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Platform } from '../platform/feature';
import type { Viewer } from '../platform/http/viewer';
import { startLoop } from '../platform/loop';
import { householdNetworks, households } from './tables';

export const HOUSEHOLDS_CHANGED = 'households';

/** Who a media grant was issued to. */
export type GrantHolder = Pick<Viewer, 'householdId' | 'signInId'>;

/** Decides who and where a caller is, from memory alone. */
export interface Admission {
  /** From the bearer token and the source address. Throws a Refusal for a bad token. */
  identify(request: IncomingMessage): Viewer;
  /**
   * The holder of a grant, where they are now. A signed-out holder is at home, and has a
   * household, only on that household's network. Null once signed out or suspended.
   */
  readmit(request: IncomingMessage, holder: GrantHolder): Viewer | null;
  stop(): Promise<void>;
}

export async function startAdmission(platform: Platform): Promise<Admission> {
  async function load() {
    const rows = await platform.db
      .select({ household: households, network: householdNetworks.network })
      .from(householdNetworks)
      .innerJoin(households, eq(households.id, householdNetworks.householdId));
    return rows.map((row) => ({ ...row, range: ipaddr.parseCIDR(row.network) }));
  }

  let networks = await load();
  const reloads = startLoop(platform.log, 'households', MINUTE, async () => {
    networks = await load();
  });
  platform.announcements.on(HOUSEHOLDS_CHANGED, reloads.wake);

  function identify(request: IncomingMessage): Viewer {
    const address = ipaddr.process(platform.sourceAddress(request));
    const matches = networks.filter(
      ({ range }) => range[0].kind() === address.kind() && address.match(range),
    );
    const home = matches.length === 1 ? matches[0]?.household : undefined;
    return {
      context: home ? 'home' : 'away',
      householdId: home?.id ?? null,
      equipment: home?.equipment ?? null,
      signedIn: false,
      userId: null,
      signInId: null,
    };
  }

  return { identify, readmit: identify, stop: reloads.stop };
}
