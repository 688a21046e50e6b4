import { parsePrice } from '@afterglow/backend/catalogue/import/price';
import { expect, test } from 'vitest';

test.each([
  ['49', 'NOK', 4900],
  ['19.99', 'NOK', 1999],
  ['49,5', 'NOK', 4950],
  ['kr. 49,-', 'NOK', 4900],
  ['49,00 nok', 'NOK', 4900],
  ['1\u00a0249,50', 'NOK', 124950],
  ['1,249.50', 'USD', 124950],
  ['1.249,50 €', 'EUR', 124950],
  ['¥1500', 'JPY', 1500],
  ['1.250', 'KWD', 1250],
  ['0', 'NOK', 0],
])('"%s" in %s is %i minor units', (typed, currency, minorUnits) => {
  expect(parsePrice(typed, currency)).toBe(minorUnits);
});

test.each([
  ['1.249', 'two ways'],
  ['€3.99', 'not a price in NOK'],
  ['-49', 'not a price'],
  ['49.9999', 'not a price'],
  ['4 9', 'not a price'],
  ['free', 'not a price'],
])('"%s" is refused', (typed, reason) => {
  expect(() => parsePrice(typed, 'NOK')).toThrow(reason);
});
