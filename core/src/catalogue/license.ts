import { ed25519 } from '@noble/curves/ed25519.js';
import { asciiToBytes, bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import { DAY } from '../time';
import type { License } from './playback-contract';

export const DOWNLOAD_LICENSE_MS = 30 * DAY;

type Terms = Omit<License, 'signature'>;

// Phones keep licences across app updates, so this layout may never change.
const signedBytes = ({ use, entitlementId, titleId, householdId, issuedAt, expiresAt }: Terms) =>
  asciiToBytes([use, entitlementId, titleId, householdId, issuedAt, expiresAt].join(' '));

export function createLicenseSigner(secretKey: Uint8Array) {
  return {
    publicKey: bytesToHex(ed25519.getPublicKey(secretKey)),
    sign: (terms: Terms): License => ({
      ...terms,
      signature: bytesToHex(ed25519.sign(signedBytes(terms), secretKey)),
    }),
  };
}

interface Playback {
  titleId: string;
  /** Of the account that is signed in, if any. */
  householdId: string | null;
  now: number;
}

/** Whether a download may play. Needs no network. */
export function checkDownloadLicense(
  license: License,
  publicKey: string,
  { titleId, householdId, now }: Playback,
): 'valid' | 'expired' | 'other-household' | 'invalid' {
  const signed = ed25519.verify(
    hexToBytes(license.signature),
    signedBytes(license),
    hexToBytes(publicKey),
  );
  if (!signed || license.use !== 'download' || license.titleId !== titleId) return 'invalid';
  if (license.householdId !== householdId) return 'other-household';
  return now < Date.parse(license.expiresAt) ? 'valid' : 'expired';
}
