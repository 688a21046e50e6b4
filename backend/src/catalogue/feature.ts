import { getStorefront, getTitle, listTitles } from '@afterglow/core/catalogue/contract';
import {
  listEntitlements,
  SALE_ROUTES,
  SALE_TYPES,
} from '@afterglow/core/catalogue/sales-contract';
import { verifyPin } from '../accounts/pin';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { browseTitles } from './browse';
import { titleDetail } from './detail';
import { libraryOf } from './entitlements';
import { playbackRoutes } from './playback';
import { sell } from './sales';
import { cachedStorefront } from './storefront';

export function catalogueFeature(platform: Platform): Feature {
  const { db, clock } = platform;
  return {
    routes: [
      handle(getStorefront, cachedStorefront(platform)),
      handle(listTitles, ({ query }) => browseTitles(db, query)),
      handle(getTitle, ({ params, viewer }) => titleDetail(db, params.id, viewer.householdId)),

      ...SALE_TYPES.map((type) =>
        handle(SALE_ROUTES[type], async ({ params, body, viewer, response }) => {
          const { householdId, userId } = viewer;
          await verifyPin(platform, userId, body.pin);
          const sale = { type, titleId: params.id, householdId, userId, shown: body };
          const { entitlement, charged } = await sell(platform, sale);
          if (!charged) response.status(200);
          return entitlement;
        }),
      ),
      handle(listEntitlements, ({ viewer }) => libraryOf(db, viewer.householdId, clock.now())),

      ...playbackRoutes(platform),
    ],
  };
}
