import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { libraryAt } from '../../src/catalogue/entitlements';
import { checkDownloadLicense, createLicenseSigner } from '../../src/catalogue/license';
import { toDecimal, toMinorUnits } from '../../src/catalogue/money';
import { DAY, toIso } from '../../src/time';

describe('money', () => {
  test.each([
    [4900, 'NOK', '49.00'],
    [5, 'EUR', '0.05'],
    [500, 'JPY', '500'],
    [1250, 'KWD', '1.250'],
  ])('%i minor units of %s are %s', (minorUnits, currency, decimal) => {
    expect(toDecimal(minorUnits, currency)).toBe(decimal);
  });

  test('any amount comes back from its decimal unchanged', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('NOK', 'JPY', 'KWD'), (amount, currency) => {
        expect(toMinorUnits(toDecimal(amount, currency), currency)).toBe(amount);
      }),
    );
  });

  test('an amount finer than the currency is not rounded', () => {
    expect(toMinorUnits('19.995', 'NOK')).toBeNull();
    expect(toMinorUnits('19.990', 'NOK')).toBe(1999);
  });
});

test('a library has running rentals first, and a purchase in place of its rental', () => {
  const held = (titleId, acquiredDay, endDay) => ({
    titleId,
    type: endDay ? 'rent' : 'buy',
    acquiredAt: toIso(acquiredDay * DAY),
    expiresAt: endDay ? toIso(endDay * DAY) : null,
  });
  const all = [
    held('old purchase', 1),
    held('just ended', 3, 5),
    held('upgraded', 4, 6),
    held('later', 4.5, 6.5),
    held('sooner', 4, 6),
    held('upgraded', 4.5),
  ];
  expect(libraryAt(all, 5 * DAY).map(({ type, titleId }) => `${type} ${titleId}`)).toEqual([
    'rent sooner',
    'rent later',
    'buy upgraded',
    'buy old purchase',
  ]);
});

describe('a download licence', () => {
  const signer = createLicenseSigner(new Uint8Array(32).fill(1));
  const terms = {
    use: 'download',
    entitlementId: 'purchase',
    titleId: 'film',
    householdId: 'ours',
    issuedAt: toIso(0),
    expiresAt: toIso(30 * DAY),
  };
  const check = (license, playback) =>
    checkDownloadLicense(license, signer.publicKey, {
      titleId: 'film',
      householdId: 'ours',
      now: DAY,
      ...playback,
    });

  test('holds for its household until it ends', () => {
    const license = signer.sign(terms);
    expect(check(license, { now: 30 * DAY - 1 })).toBe('valid');
    expect(check(license, { now: 30 * DAY })).toBe('expired');
    expect(check(license, { householdId: null })).toBe('other-household');
  });

  test('is invalid when changed, signed by someone else, or meant for something else', () => {
    const stranger = createLicenseSigner(new Uint8Array(32).fill(2));
    expect(check({ ...signer.sign(terms), expiresAt: toIso(99 * DAY) })).toBe('invalid');
    expect(check(stranger.sign(terms))).toBe('invalid');
    expect(check(signer.sign({ ...terms, use: 'stream' }))).toBe('invalid');
    expect(check(signer.sign(terms), { titleId: 'another' })).toBe('invalid');
  });
});
