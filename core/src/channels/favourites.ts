import type { Channel } from './contract';

export const favouritesFirst = (channels: Channel[], favouriteIds: string[]) => [
  ...channels.filter(({ id }) => favouriteIds.includes(id)),
  ...channels.filter(({ id }) => !favouriteIds.includes(id)),
];
