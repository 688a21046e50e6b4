import { account } from './account';
import { catalogue } from './catalogue';
import { common } from './common';
import { downloads } from './downloads';
import { guide } from './guide';
import { live } from './live';
import { menu } from './menu';
import { player } from './player';
import { recordings } from './recordings';
import { reminders } from './reminders';
import { titlePlayer } from './titlePlayer';
import { watch } from './watch';

export const nb = {
  account,
  catalogue,
  common,
  downloads,
  guide,
  live,
  menu,
  player,
  recordings,
  reminders,
  titlePlayer,
  watch,
};
