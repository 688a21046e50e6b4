import { z } from 'zod';

/** Text, so that no reader of the JSON rounds it. */
export const Decimal = z.string().regex(/^\d{1,9}(\.\d{1,4})?$/, 'Not a decimal such as 49.00');

// From ISO 4217 and not from Intl, whose answers change with its version: stored amounts must not.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';

export function decimalsIn(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export function toDecimal(minorUnits: number, currency: string): string {
  const decimals = decimalsIn(currency);
  const digits = String(minorUnits).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Null when the amount is finer than the currency's smallest unit. */
export function toMinorUnits(decimal: string, currency: string): number | null {
  const decimals = decimalsIn(currency);
  const [whole = '', fraction = ''] = decimal.split('.');
  if (/[^0]/.test(fraction.slice(decimals))) return null;
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}
