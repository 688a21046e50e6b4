import { createServer } from 'node:http';
import { listen } from '@afterglow/backend/platform/http/listen';
import type { Clock } from '@afterglow/core/time';
import express from 'express';
import { CHANNELS, type SampleChannel } from '../schedule/channels';
import { genreAt } from '../schedule/schedule';
import { guideDaysAround, writeGuide, writeLineup } from './listings';
import {
  newestSegmentAt,
  startOfSegment,
  writeMasterPlaylist,
  writeMediaPlaylist,
} from './playlists';
import { LIVE_TRACKS } from './tracks';

const findChannel = (id: string) => CHANNELS.find((channel) => channel.id === id);

/** Stands in for an operator's head-end: a line-up, a guide, logos and a live feed per channel. */
export async function startHeadEnd(clock: Clock) {
  let cut: { number: number | null; at: number } = { number: null, at: 0 };
  const newestOn = ({ number }: SampleChannel) =>
    newestSegmentAt(Math.min(clock.now(), number === cut.number ? cut.at : Infinity));

  const app = express().disable('etag');
  const { url, close } = await listen(createServer(app), 0, '127.0.0.1');

  app.use('/logos', express.static(`${import.meta.dirname}/logos`));
  app.get('/lineup.m3u', (_request, response) => response.type('m3u').send(writeLineup(url)));
  app.get('/guide.xml', ({ query: { days } }, response) => {
    const dates = typeof days === 'string' ? days.split(',') : guideDaysAround(clock.now());
    response.type('xml').send(writeGuide(dates));
  });

  app.get('/live/:channel/master.m3u8', ({ params }, response, next) => {
    const channel = findChannel(params.channel);
    return channel ? response.type('m3u8').send(writeMasterPlaylist(channel)) : next();
  });

  app.get('/live/:channel/:track/:name.:extension', ({ params, query }, response, next) => {
    const channel = findChannel(params.channel);
    const track = LIVE_TRACKS.get(params.track);
    if (!channel || !track) return next();
    const send = (body: Buffer | string) => response.type(params.extension).send(body);
    const newest = newestOn(channel);

    if (params.name === 'init' && track.init) return send(track.init());
    if (params.name === 'index') {
      const delta = '_HLS_skip' in query;
      return send(writeMediaPlaylist(channel, { newest, extension: track.extension, delta }));
    }
    const sequence = Number(params.name);
    if (!/^\d+$/.test(params.name) || sequence > newest) return next();
    return send(track.segment(genreAt(channel, startOfSegment(sequence)).clip, sequence));
  });

  return {
    url,
    /** Stops one channel's encoder, or none. What it had already sent stays available. */
    cutFeed(number: number | null) {
      if (number !== cut.number) cut = { number, at: clock.now() };
    },
    stop: () => close(),
  };
}
