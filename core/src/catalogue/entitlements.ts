import { HOUR } from '../time';
import type { Title } from './contract';
import type { Entitlement, SaleType } from './sales-contract';

export const RENTAL_HOURS = 48;

export const rentalEnd = (acquiredAt: number) => acquiredAt + RENTAL_HOURS * HOUR;

export const priceOf = <Price>(title: Record<`${SaleType}Price`, Price>, type: SaleType) =>
  type === 'rent' ? title.rentPrice : title.buyPrice;

/** Episodes are sold as their series. */
export const soldAs = (title: Pick<Title, 'id' | 'seriesId'>) => title.seriesId ?? title.id;

/** In epoch milliseconds. A purchase never ends. */
export const endOf = ({ expiresAt }: Pick<Entitlement, 'expiresAt'>) =>
  expiresAt === null ? Infinity : Date.parse(expiresAt);

export const mayDownload = ({ type }: Pick<Entitlement, 'type'>) => type === 'buy';

/**
 * What a household holds now, one entitlement for each title: running rentals, soonest to end
 * first, then purchases, newest first. Buying a title replaces its rental.
 */
export function libraryAt(entitlements: Entitlement[], now: number): Entitlement[] {
  const purchases = entitlements
    .filter(({ type }) => type === 'buy')
    .sort((a, b) => Date.parse(b.acquiredAt) - Date.parse(a.acquiredAt));
  const owned = new Set(purchases.map(({ titleId }) => titleId));
  const rentals = entitlements
    .filter((entitlement) => !owned.has(entitlement.titleId) && endOf(entitlement) > now)
    .sort((a, b) => endOf(a) - endOf(b));
  return [...rentals, ...purchases];
}
