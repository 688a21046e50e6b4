import { libraryAt, priceOf, rentalEnd } from '@afterglow/core/catalogue/entitlements';
import { toDecimal, toMinorUnits } from '@afterglow/core/catalogue/money';
import type { Entitlement, Order, SaleType } from '@afterglow/core/catalogue/sales-contract';
import { onlyRow, takeTurn } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { historyOf, toEntitlement } from './entitlements';
import { charges, entitlements, type TitleRow } from './tables';
import { findTitle } from './titles';

interface Sale {
  type: SaleType;
  titleId: string;
  householdId: string;
  userId: string;
  shown: Pick<Order, 'price' | 'currency'>;
}

/** What to charge, provided that it is what the viewer was shown. */
function agreedAmount(title: TitleRow, { type, shown }: Sale): number {
  const amount = priceOf(title, type);
  if (title.seriesId) throw new Refusal('not_for_sale', 'An episode is sold with its series');
  if (!title.listed || amount === null) {
    throw new Refusal('not_for_sale', `This title is not available to ${type}`);
  }
  const { currency } = title;
  const price = toDecimal(amount, currency);
  const unchanged =
    toMinorUnits(String(shown.price ?? price), currency) === amount &&
    (shown.currency ?? currency) === currency;
  if (unchanged) return amount;
  throw new Refusal('price_changed', `The price is now ${price} ${currency}`, { price, currency });
}

/** Charges the household and entitles it, both or neither. A repeat charges nothing. */
export function sell(
  { db, clock }: Storage,
  sale: Sale,
): Promise<{ entitlement: Entitlement; charged: boolean }> {
  const { type, titleId, householdId, userId } = sale;
  return db.transaction(async (tx) => {
    // So that each of several racing sales sees what the one before it did.
    await takeTurn(tx, `sale ${householdId} ${titleId}`);
    const now = clock.now();
    const [held] = libraryAt(await historyOf(tx, householdId, titleId), now);
    if (held?.type === type) return { entitlement: held, charged: false };
    if (held?.type === 'buy') throw new Refusal('already_owned', 'You already own this title');

    const title = await findTitle(tx, titleId);
    const amount = agreedAmount(title, sale);
    const acquiredAt = new Date(now);
    const expiresAt = type === 'rent' ? new Date(rentalEnd(now)) : null;
    const row = await tx
      .insert(entitlements)
      .values({ householdId, titleId, type, acquiredAt, expiresAt })
      .returning()
      .then(onlyRow);
    await tx.insert(charges).values({
      entitlementId: row.id,
      userId,
      titleName: title.name,
      amount,
      currency: title.currency,
      chargedAt: acquiredAt,
    });
    return { entitlement: toEntitlement(row, title), charged: true };
  });
}
