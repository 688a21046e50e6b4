import { decimalsIn, toMinorUnits } from '@afterglow/core/catalogue/money';
import { Refusal } from '../../platform/refusal';

// The dash of "49,-" stands for no decimals.
const PLAIN = /^(?<whole>\d{1,9})([.,](?<fraction>\d+|[-–]))?$/;
const GROUPED = /^(?<whole>\d{1,3}([ .,'])\d{3}(\2\d{3})?)([.,](?<fraction>\d{1,2}|[-–]))?$/;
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
  const { whole, fraction = '' } = (PLAIN.exec(amount) ?? GROUPED.exec(amount))?.groups ?? {};
  const digitsOf = (part: string) => part.replace(/\D/g, '');
  const minorUnits = whole
    ? toMinorUnits(`${digitsOf(whole)}.${digitsOf(fraction)}`, currency)
    : null;
  if (minorUnits === null) {
    throw new Refusal('invalid_request', `"${typed}" is not a price in ${currency}`);
  }
  return minorUnits;
}
