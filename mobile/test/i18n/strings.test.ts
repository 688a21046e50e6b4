import { expect, test } from 'vitest';
import { en } from '../../src/i18n/en';
import { nb } from '../../src/i18n/nb';

/** Each string's key, with the placeholders that it fills in. */
function outline(strings, path = []) {
  if (typeof strings !== 'string') {
    return Object.entries(strings).flatMap(([key, value]) => outline(value, [...path, key]));
  }
  const placeholders = new Set(strings.match(/\{\{(?!count)\w+/g)?.sort());
  return strings.trim() === '' ? [] : [[path.join('.'), ...placeholders].join(' ')];
}

test('Norwegian has every string that English has, with the same placeholders', () => {
  expect(outline(en).length).toBeGreaterThan(100);
  expect(outline(nb).sort()).toEqual(outline(en).sort());
});
