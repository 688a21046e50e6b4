import { GUIDE_REACH_DAYS } from '@afterglow/core/guide/contract';
import { toIso } from '@afterglow/core/time';
import { addDays, eachDayOfInterval, lightFormat, parseISO } from 'date-fns';
import { CHANNELS, type SampleChannel } from '../schedule/channels';
import { scheduleFor, type Showing } from '../schedule/schedule';

export function writeLineup(headEndUrl: string) {
  const entries = CHANNELS.flatMap(({ id, number, name, group }) => [
    `#EXTINF:-1 tvg-id="${id}" tvg-chno="${number}" tvg-logo="${headEndUrl}/logos/${id}.webp" group-title="${group}",${name}`,
    `${headEndUrl}/live/${id}/master.m3u8`,
  ]);
  return ['#EXTM3U', ...entries, ''].join('\n');
}

const xmltvTime = (moment: number) => `${toIso(moment).replace(/\D/g, '').slice(0, 14)} +0000`;

const element = (name: string, text: string | undefined, attributes = '') =>
  text ? `<${name}${attributes}><![CDATA[${text}]]></${name}>` : '';

function programme({ id }: SampleChannel, { start, end, numbering, ...showing }: Showing) {
  const fromZero = numbering && `${numbering.season - 1}.${numbering.episode - 1}.`;
  return [
    `<programme start="${xmltvTime(start)}" stop="${xmltvTime(end)}" channel="${id}">`,
    element('title', showing.title),
    element('sub-title', showing.episodeTitle),
    element('desc', showing.synopsis),
    element('category', showing.category),
    element('episode-num', fromZero, ' system="xmltv_ns"'),
    '</programme>',
  ].join('');
}

/** The local dates that the guide reaches at a moment. */
export const guideDaysAround = (moment: number) =>
  eachDayOfInterval({
    start: addDays(moment, -GUIDE_REACH_DAYS),
    end: addDays(moment, GUIDE_REACH_DAYS),
  }).map((day) => lightFormat(day, 'yyyy-MM-dd'));

export function writeGuide(dates: string[]) {
  const days = dates.map((date) => parseISO(date));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<tv>',
    ...CHANNELS.map(
      ({ id, name }) => `<channel id="${id}">${element('display-name', name)}</channel>`,
    ),
    ...CHANNELS.flatMap((channel) =>
      days
        .flatMap((day) => scheduleFor(channel, day))
        .map((showing) => programme(channel, showing)),
    ),
    '</tv>',
  ].join('\n');
}
