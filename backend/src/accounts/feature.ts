import {
  getAccount,
  refreshTokens,
  requestPasswordCode,
  requestPinCode,
  setPassword,
  setPin,
  signIn,
  signOut,
} from '@afterglow/core/accounts/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Admission } from '../context/admission';
import { pruneReleasedNetworks } from '../context/network-claims';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { limitedAddress } from '../platform/http/rate-limit';
import type { SignedInViewer } from '../platform/http/viewer';
import { defineJob, onJob } from '../platform/jobs';
import { orNotFound, Refusal } from '../platform/refusal';
import { pruneAttempts } from './attempts';
import { codeMailing, pruneCodes, requestCode } from './codes';
import { endSignIns } from './ended-sign-ins';
import { changePassword, signInByPassword } from './passwords';
import { changePin } from './pin';
import { pruneSignIns, renewSignIn } from './sign-ins';
import { signIns } from './tables';
import { createTokenSigner } from './tokens';
import { userWithId } from './users';

export const pruneAccounts = defineJob({
  name: 'prune_accounts',
  payload: z.unknown(),
  schedule: '23 * * * *',
});

export function accountsFeature(platform: Platform, admission: Admission): Feature {
  const { db, clock } = platform;
  const signer = createTokenSigner(platform);
  const addressOf = limitedAddress(platform);
  const accountOf = async ({ userId }: SignedInViewer) =>
    orNotFound(await userWithId(db, userId), 'account');

  return {
    routes: [
      handle(signIn, async ({ body, request }) =>
        signer.issue(await signInByPassword(platform, body, addressOf(request))),
      ),
      handle(refreshTokens, async ({ body }) => {
        const claims = signer.readRefreshToken(body.refreshToken);
        const renewed = claims && (await renewSignIn(platform, claims));
        if (renewed) return signer.issue(renewed);
        if (claims) await admission.catchUp();
        throw new Refusal('sign_in_ended', 'Sign in again');
      }),
      handle(signOut, async ({ body }) => {
        const claims = signer.readRefreshToken(body.refreshToken);
        if (!claims) return;
        await endSignIns(db, eq(signIns.id, claims.signInId), clock.now());
        await admission.catchUp();
      }),

      handle(requestPasswordCode, ({ body, request }) =>
        requestCode(platform, 'password', { ...body, address: addressOf(request) }),
      ),
      handle(setPassword, async ({ body, request }) => {
        const started = await changePassword(platform, body, addressOf(request));
        await admission.catchUp();
        return signer.issue(started);
      }),

      handle(getAccount, async ({ viewer }) => {
        const { username, email, householdReference, pinHash } = await accountOf(viewer);
        return { username, email, householdReference, hasPin: pinHash !== null };
      }),
      handle(requestPinCode, async ({ viewer, body, request }) => {
        const { username } = await accountOf(viewer);
        await requestCode(platform, 'pin', { ...body, username, address: addressOf(request) });
      }),
      handle(setPin, async ({ viewer, body, request }) => {
        const { username } = await accountOf(viewer);
        await changePin(platform, { ...body, username }, addressOf(request));
      }),
    ],
    jobs: [
      codeMailing(platform),
      onJob(pruneAccounts, async () => {
        for (const prune of [pruneAttempts, pruneCodes, pruneSignIns, pruneReleasedNetworks]) {
          await prune(db, clock.now());
        }
      }),
    ],
  };
}
