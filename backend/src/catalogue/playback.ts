import { endOf, libraryAt, mayDownload, soldAs } from '@afterglow/core/catalogue/entitlements';
import { createLicenseSigner, DOWNLOAD_LICENSE_MS } from '@afterglow/core/catalogue/license';
import {
  getTitleStream,
  licenseDownload,
  type License,
} from '@afterglow/core/catalogue/playback-contract';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { SECOND, toIso } from '@afterglow/core/time';
import { createGrants, GRANT_LIFETIME_MS, type Grant, MASTER_PLAYLIST } from '../origin/grants';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/feature';
import { handle, type RouteHandler } from '../platform/http/handler';
import type { Viewer } from '../platform/http/viewer';
import { orNotFound, Refusal } from '../platform/refusal';
import { secretDigest } from '../platform/secret';
import { findEntitlement, historyOf } from './entitlements';
import type { TitleRow } from './tables';
import { episodesOf, findTitle } from './titles';
import { downloadFile, downloadFolder, findVideo, streamFolder } from './videos';

const folderGrant = (viewer: Viewer, subject: string, expiresAt: number): Grant => ({
  kind: 'stored',
  subject,
  householdId: viewer.householdId,
  signInId: viewer.signInId,
  expiresAt,
});

/** A series stands for its first episode. */
async function playableOf(db: Database, title: TitleRow) {
  const [playable] = title.kind === 'series' ? await episodesOf(db, title.id) : [title];
  const { id, videoId } = orNotFound(playable, 'episode');
  return { titleId: id, video: orNotFound(await findVideo(db, videoId ?? ''), 'video') };
}

export function playbackRoutes({ db, clock, settings }: Platform): RouteHandler[] {
  const grants = createGrants(settings.TOKEN_SECRET);
  const signer = createLicenseSigner(secretDigest(settings.TOKEN_SECRET, 'licence key'));
  const license = (use: License['use'], held: Entitlement, titleId: string, end: number) =>
    signer.sign({
      use,
      entitlementId: held.id,
      titleId,
      householdId: held.householdId,
      issuedAt: toIso(clock.now()),
      expiresAt: toIso(end),
    });

  return [
    handle(getTitleStream, async ({ params, viewer, request }) => {
      const now = clock.now();
      const title = await findTitle(db, params.id);
      const [held] = libraryAt(await historyOf(db, viewer.householdId, soldAs(title)), now);
      if (!held) throw new Refusal('not_entitled', 'Rent or buy this title to watch it');

      const { titleId, video } = await playableOf(db, title);
      // A rental that ends during playback may finish that playback.
      const end = Math.min(now + GRANT_LIFETIME_MS, endOf(held) + video.durationSec * SECOND);
      const grant = folderGrant(viewer, streamFolder(video.id), end);
      return {
        url: grants.urlFor(request, grant, MASTER_PLAYLIST),
        license: license('stream', held, titleId, end),
      };
    }),

    handle(licenseDownload, async ({ params, body: { quality, episodeId }, viewer, request }) => {
      const now = clock.now();
      const held = await findEntitlement(db, viewer.householdId, params.entitlementId);
      if (!mayDownload(held)) throw new Refusal('not_downloadable', 'Rentals cannot be downloaded');
      const title = await findTitle(db, episodeId ?? held.titleId);
      if (soldAs(title) !== held.titleId) {
        throw new Refusal('not_entitled', 'This purchase does not cover that title');
      }

      const { titleId, video } = await playableOf(db, title);
      const grant = folderGrant(viewer, downloadFolder(video.id), now + GRANT_LIFETIME_MS);
      return {
        license: license('download', held, titleId, now + DOWNLOAD_LICENSE_MS),
        publicKey: signer.publicKey,
        quality,
        url: grants.urlFor(request, grant, downloadFile(quality)),
        ...video.downloads[quality],
      };
    }),
  ];
}
