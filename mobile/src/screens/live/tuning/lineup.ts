import type { Channel } from '@afterglow/core/channels/contract';

/** The next channel up or down in number order, wrapping. `current` need not be in the list. */
export function neighbourOf(current: Channel, channels: Channel[], side: -1 | 1) {
  const inOrder = side === 1 ? channels : [...channels].reverse();
  const index = inOrder.findIndex(({ id }) => id === current.id);
  const next =
    index === -1
      ? inOrder.find(({ number }) => (number - current.number) * side > 0)
      : inOrder[index + 1];
  return next ?? inOrder[0];
}
