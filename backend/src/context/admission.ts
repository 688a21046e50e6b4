import type { IncomingMessage } from 'node:http';
import { SECOND } from '@afterglow/core/time';
import pLimit from 'p-limit';
import { createEndedSignIns, SIGN_INS_ENDED } from '../accounts/ended-sign-ins';
import { createTokenSigner } from '../accounts/tokens';
import type { Platform } from '../platform/feature';
import type { Viewer } from '../platform/http/viewer';
import { startLoop } from '../platform/loop';
import { Refusal } from '../platform/refusal';
import { createHouseholdDirectory, HOUSEHOLDS_CHANGED } from './household-directory';

/** The longest that a change takes to reach a node that missed its announcement. */
const POLL_MS = 5 * SECOND;

const STRANGER: Viewer = {
  context: 'away',
  householdId: null,
  equipment: null,
  signedIn: false,
  userId: null,
  signInId: null,
  suspended: false,
};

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
  /** Resolves once this node knows of every change that was committed before the call. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export async function startAdmission(platform: Platform): Promise<Admission> {
  const signer = createTokenSigner(platform);
  const directory = createHouseholdDirectory(platform.db);
  const endedSignIns = createEndedSignIns(platform);

  const inTurn = pLimit(1);
  async function catchUp() {
    await Promise.all([inTurn(directory.catchUp), endedSignIns.catchUp()]);
  }
  await catchUp();
  const polls = startLoop(platform.log, 'admission', POLL_MS, catchUp);
  platform.announcements.on(HOUSEHOLDS_CHANGED, polls.wake);
  platform.announcements.on(SIGN_INS_ENDED, polls.wake);

  function place(request: IncomingMessage, holder: GrantHolder, userId: string | null): Viewer {
    const here = directory.householdAt(platform.sourceAddress(request));
    const householdId = holder.householdId ?? here;
    const signedIn = holder.signInId !== null;
    if (householdId === null) return STRANGER;
    if (directory.isSuspended(householdId)) return { ...STRANGER, suspended: true };
    if (householdId !== here && !signedIn) return STRANGER;
    return {
      context: householdId === here ? 'home' : 'away',
      householdId,
      equipment: directory.equipmentOf(householdId),
      signedIn,
      userId,
      signInId: holder.signInId,
      suspended: false,
    };
  }

  return {
    identify(request) {
      const token = /^Bearer +(.*)/i.exec(request.headers.authorization ?? '')?.[1];
      if (token === undefined) return place(request, STRANGER, null);
      const claims = signer.readAccessToken(token);
      // Also on open routes: the app must refresh, not carry on as if signed out.
      if (!claims || endedSignIns.has(claims.signInId)) {
        throw new Refusal('session_expired', 'The token is no longer valid');
      }
      return place(request, claims, claims.userId);
    },
    readmit(request, holder) {
      if (holder.signInId !== null && endedSignIns.has(holder.signInId)) return null;
      if (holder.householdId !== null && directory.isSuspended(holder.householdId)) return null;
      return place(request, holder, null);
    },
    catchUp,
    stop: polls.stop,
  };
}
