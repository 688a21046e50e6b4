import {
  getProgram,
  listOtherShowings,
  listPrograms,
  MAX_RANGE,
  searchPrograms,
} from '@afterglow/core/guide/contract';
import { foldText } from '@afterglow/core/text';
import { DAY, MINUTE } from '@afterglow/core/time';
import type { Lineup } from '../channels/lineup';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { onJob } from '../platform/jobs';
import { orNotFound, Refusal } from '../platform/refusal';
import { createAnswerCache } from './answer-cache';
import { findProgram, otherShowings, programsOverlapping } from './queries';
import { refreshGuide, refreshGuideIfDue } from './refresh';
import { createSearch } from './search';

function demandSensibleRange(days: number, channelCount: number) {
  if (days < 0) throw new Refusal('invalid_request', 'to: Must not be before from');
  if (days > MAX_RANGE.days || days * channelCount > MAX_RANGE.channelDays) {
    throw new Refusal(
      'invalid_request',
      `Ask for at most ${MAX_RANGE.days} days, and at most ${MAX_RANGE.channelDays} days times channels`,
    );
  }
}

export function guideFeature(platform: Platform, lineup: Lineup): Feature {
  const { db, clock } = platform;
  const cached = createAnswerCache(db);
  const search = createSearch(db);
  const thisMinute = () => Math.floor(clock.now() / MINUTE);
  const programById = async (id: string) => orNotFound(await findProgram(db, id), 'program');

  return {
    routes: [
      handle(listPrograms, ({ query }) => {
        const from = Date.parse(query.from);
        const to = Date.parse(query.to);
        const ids = query.channels ? query.channels.split(',').sort() : undefined;
        demandSensibleRange((to - from) / DAY, (ids ?? lineup.all()).length);
        return cached(['range', from, to, ids], () => programsOverlapping(db, from, to, ids));
      }),
      handle(searchPrograms, ({ query }) => {
        const term = foldText(query.q);
        if (!term) return [];
        return cached(['search', term, thisMinute()], (edition) =>
          search(edition, term.split(' '), clock.now()),
        );
      }),
      handle(getProgram, ({ params }) => programById(params.id)),
      handle(listOtherShowings, ({ params }) =>
        cached(['showings', params.id, thisMinute()], async () =>
          otherShowings(db, await programById(params.id), clock.now()),
        ),
      ),
    ],
    jobs: [onJob(refreshGuide, () => refreshGuideIfDue(platform))],
  };
}
