import { z } from 'zod';
import { ById, Id, Instant } from '../api/fields';
import { defineRoute } from '../api/route';

export const DownloadQuality = z.enum(['standard', 'high']);
export type DownloadQuality = z.infer<typeof DownloadQuality>;

/** Our signed word that a household may play one film or episode until `expiresAt`. */
export const License = z
  .object({
    use: z.enum(['stream', 'download']),
    entitlementId: Id,
    titleId: Id.describe('The film or the episode'),
    householdId: Id,
    issuedAt: Instant,
    expiresAt: Instant,
    signature: z.hex().length(128).describe('Ed25519'),
  })
  .meta({ id: 'License' });
export type License = z.infer<typeof License>;

const TitleStream = z.object({ url: z.url(), license: License }).meta({ id: 'TitleStream' });

export const LicensedDownload = z
  .object({
    license: License,
    publicKey: z.hex().length(64).describe("Checks the licence's signature"),
    quality: DownloadQuality,
    url: z.url().describe('One MP4, served by byte range. The address lasts 12 hours'),
    bytesTotal: z.int(),
    sha256: z.hash('sha256').describe('Changes if the operator replaces the video'),
  })
  .meta({ id: 'LicensedDownload' });
export type LicensedDownload = z.infer<typeof LicensedDownload>;

export const getTitleStream = defineRoute({
  method: 'get',
  path: '/titles/{id}/stream',
  summary: 'A signed HLS address for a film or an episode; a series gives its first episode',
  access: 'household',
  params: ById,
  response: TitleStream,
  refusals: ['not_found', 'not_entitled'],
});

export const licenseDownload = defineRoute({
  method: 'post',
  path: '/downloads/{entitlementId}/license',
  summary: "Issues or renews a purchase's 30-day offline licence, with the file's address",
  access: 'account',
  params: z.object({ entitlementId: Id }),
  body: z.object({
    quality: DownloadQuality.default('standard'),
    episodeId: Id.optional().describe('For a series; its first episode by default'),
  }),
  response: LicensedDownload,
  refusals: ['not_found', 'not_entitled', 'not_downloadable'],
});
