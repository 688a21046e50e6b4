import { favouritesFirst } from '@afterglow/core/channels/favourites';
import { guideBlockAt } from '@afterglow/core/guide/blocks';
import { GUIDE_REACH_DAYS } from '@afterglow/core/guide/contract';
import { endOf, phaseOf, programAt, progressOf, startOf } from '@afterglow/core/guide/listings';
import { DAY, HOUR } from '@afterglow/core/time';
import { listWatchLogos } from '@afterglow/core/watch/contract';
import { ROWS_PER_REPLY, type WatchRow, type WatchScreen } from '@afterglow/core/watch/protocol';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import { allChannelsQuery } from '../api/channels';
import { guideQuery } from '../api/guide';
import type { Basics, Services } from '../app/services';
import { formatDayAndTime, formatTime } from '../i18n/format';
import { useSettings } from '../store/settings';
import { loadPlans } from './plans';
import { writeTarget, type Target } from './targets';

export async function channelNameOf({ api, queries }: Basics, channelId: string) {
  const channels = await queries.fetchQuery(allChannelsQuery(api));
  return channels.find(({ id }) => id === channelId)?.name ?? '';
}

/** The list is worth showing without them. */
const logosOf = ({ api, queries }: Basics, channelIds: string[]) =>
  queries
    .fetchQuery({
      queryKey: ['public', 'watch-logos', channelIds],
      queryFn: () => api.call(listWatchLogos, { query: { channels: channelIds.join(',') } }),
      staleTime: HOUR,
    })
    .catch(() => []);

/** Every channel with what is on, favourites first. */
export async function channelsPage(
  services: Services,
  { skip }: Target<'channels'>,
): Promise<WatchScreen> {
  const { api, queries, clock } = services;
  const now = clock.now();
  const [channels, guide] = await Promise.all([
    queries.fetchQuery(allChannelsQuery(api)),
    queries.fetchQuery(guideQuery(api, guideBlockAt(now), guideBlockAt(now))),
    useSettings.loaded,
  ]);
  const { favouriteChannelIds } = useSettings.getState();
  const end = skip + ROWS_PER_REPLY;
  const shown = favouritesFirst(channels, favouriteChannelIds).slice(skip, end);
  const logos = await logosOf(
    services,
    shown.map(({ id }) => id),
  );

  return {
    tone: 'plain',
    title: t('watch:channels'),
    text: channels.length === 0 ? t('watch:noChannels') : undefined,
    rows: shown.map(({ id, name }) => {
      const onAir = programAt(guide.get(id) ?? [], now);
      return {
        target: writeTarget({ to: 'programs', channelId: id, after: 0 }),
        look: 'channel',
        title: name,
        detail: onAir?.title,
        progress: onAir && progressOf(onAir, now),
        logo: logos.find(({ channelId }) => channelId === id)?.png,
      };
    }),
    more: end < channels.length ? writeTarget({ to: 'channels', skip: end }) : undefined,
  };
}

/** A channel's programs from now on. Pages are cut by time, so none is skipped as programs end. */
export async function programsPage(
  services: Services,
  { channelId, after }: Target<'programs'>,
): Promise<WatchScreen> {
  const { api, queries, clock } = services;
  const now = clock.now();
  const lastBlock = guideBlockAt(now + GUIDE_REACH_DAYS * DAY);
  const [title, guide, plansOf] = await Promise.all([
    channelNameOf(services, channelId),
    queries.fetchQuery(guideQuery(api, guideBlockAt(now), lastBlock, [channelId])),
    loadPlans(services),
  ]);
  const programs = (guide.get(channelId) ?? []).filter(
    (program) => endOf(program) > Math.max(now, after),
  );
  const firstLeftOut = programs[ROWS_PER_REPLY];

  const rows = programs.slice(0, ROWS_PER_REPLY).map((program): WatchRow => {
    const { recording, alert, autoSwitch } = plansOf(program);
    const { start } = program;
    return {
      target: writeTarget({ to: 'program', programId: program.id }),
      look: 'program',
      title: program.title,
      symbols: ([recording && 'record', alert && 'alert', autoSwitch && 'tv'] as const).filter(
        (symbol) => symbol !== undefined,
      ),
      ...(phaseOf(program, now) === 'airing'
        ? { detail: t('watch:now'), progress: progressOf(program, now) }
        : { detail: isSameDay(start, now) ? formatTime(start) : formatDayAndTime(start, now) }),
    };
  });
  return {
    tone: 'plain',
    title,
    text: rows.length === 0 ? t('guide:noData') : undefined,
    rows,
    more: firstLeftOut && writeTarget({ to: 'programs', channelId, after: startOf(firstLeftOut) }),
  };
}
