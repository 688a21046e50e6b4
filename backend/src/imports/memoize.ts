import { detached } from './text';

const MAX_REMEMBERED = 20_000;

/** For values that a large file repeats many times, such as its times and channel ids. */
export function memoize<Key extends string | number, Value>(compute: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  let lastKey: Key | undefined;
  let lastValue: Value;
  return (key: Key): Value => {
    // A program starts when the one before it stops, so this spares half the look-ups.
    if (key === lastKey) return lastValue;
    let value = known.get(key);
    if (value === undefined) {
      // Cheaper than tracking use, which would cost as much as it saves.
      if (known.size >= MAX_REMEMBERED) known.clear();
      const kept = detached(key);
      known.set(kept, (value = compute(kept)));
    }
    lastKey = key;
    return (lastValue = value);
  };
}
