import { decimalsIn, toMinorUnits } from '@afterglow/core/catalogue/money';
import { Refusal } from '../../platform/refusal';

// Either plain digits or groups of three, then decimals after another mark, or the dash of "49,-".
const AMOUNT = /^(\d{1,9}|\d{1,3}([ .,'])\d{3}(?:\2\d{3})?)(?:(?!\2)[.,](\d{1,4}|[-–]))?$/;
const THOUSANDS_OR_DECIMALS = /^\d{1,3}[.,]\d{3}$/;

function withoutSymbol(typed: string, currency: string): string {
  const marks = typed.match(/[\p{L}\p{Sc}]+\.?/gu) ?? [];
  const isOurs = (mark: string) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .formatToParts(0)
      .map(({ value }) => value.toUpperCase())
      .concat(currency)
      .includes(mark.replace('.', '').toUpperCase());
  return typed.replace(marks.find(isOurs) ?? '', '');
}

/** Minor units, from a price as people write it: 49, 49.00, "1 249,50", "kr 49,-" or "€3.99". */
export function parsePrice(typed: string, currency: string): number {
  const amount = withoutSymbol(typed, currency).trim().replace(/\s/g, ' ');
  if (THOUSANDS_OR_DECIMALS.test(amount) && decimalsIn(currency) !== 3) {
    throw new Refusal(
      'invalid_request',
      `"${typed}" can be read two ways: leave out thousands marks`,
    );
  }
  const [, whole, , fraction = ''] = AMOUNT.exec(amount) ?? [];
  const digitsOf = (part: string) => part.replace(/\D/g, '');
  const minorUnits = whole
    ? toMinorUnits(`${digitsOf(whole)}.${digitsOf(fraction)}`, currency)
    : null;
  if (minorUnits === null) {
    throw new Refusal('invalid_request', `"${typed}" is not a price in ${currency}`);
  }
  return minorUnits;
}
