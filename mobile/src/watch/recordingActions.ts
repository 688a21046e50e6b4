import type { RecordingConflict } from '@afterglow/core/recordings/contract';
import type { WatchRow, WatchScreen } from '@afterglow/core/watch/protocol';
import { t } from 'i18next';
import { conflictOf, record } from '../api/recordings';
import type { Services } from '../app/services';
import { formatDayAndTime } from '../i18n/format';
import {
  describeAccepted,
  describeRecordingFailure,
  listTitles,
} from '../screens/recordings/wording';
import { button, confirmation, lines, onDecoder } from './screens';
import type { Target } from './targets';

/** More than this is a choice for the phone's larger screen. */
const MAX_REPLACED = 4;

function waysOut(wish: Target<'record'>, conflict: RecordingConflict, now: number): WatchRow[] {
  const { otherDecoders, otherShowing, replacements, conflicts } = conflict;
  const rows = otherDecoders.map(({ id, name }) =>
    button('tv', t('recordings:conflict.otherDecoder', { decoder: name }), {
      ...wish,
      decoderId: id,
    }),
  );
  if (otherShowing) {
    const when = formatDayAndTime(otherShowing.start, now);
    rows.push(
      button(
        'later',
        t('recordings:conflict.otherShowing'),
        { ...wish, programId: otherShowing.id },
        when,
      ),
    );
  }
  for (const replace of replacements.filter((ids) => ids.length <= MAX_REPLACED)) {
    const titles = listTitles(conflicts.filter(({ id }) => replace.includes(id)));
    rows.push(button('swap', t('recordings:conflict.replace', { titles }), { ...wish, replace }));
  }
  return rows;
}

export const recordProgram = (services: Services, target: Target<'record'>) =>
  onDecoder(services, target, async ({ id: decoderId, name }) => {
    const { to, programId, kind, replace } = target;
    try {
      const accepted = await record(services, {
        decoderId,
        programId,
        kind,
        replace,
        createdFrom: 'watch',
      });
      const undo: Target = accepted.series
        ? { to: 'cancelSeries', id: accepted.series.ruleId }
        : { to: 'cancelRecording', id: accepted.id };
      return confirmation(
        t(accepted.series ? 'watch:seriesSet' : 'watch:recordingSet'),
        lines(...describeAccepted(accepted, name).map(({ message }) => message)),
        // Cancelling would not bring back what was replaced.
        replace ? undefined : undo,
      );
    } catch (error) {
      const conflict = conflictOf(error);
      if (!conflict) throw error;
      const rows = waysOut({ to, programId, kind, decoderId }, conflict, services.clock.now());
      return {
        tone: 'warning',
        title: t('watch:conflict', { decoder: name }),
        text: describeRecordingFailure(error),
        rows,
      };
    }
  });

export function askToCancel({ recordingId, ruleId }: Target<'askToCancel'>): WatchScreen {
  const rows: WatchRow[] = [];
  if (recordingId) {
    const label = t(`recordings:cancel.confirm.${ruleId ? 'episode' : 'single'}`);
    rows.push(button('record', label, { to: 'cancelRecording', id: recordingId }));
  }
  if (ruleId)
    rows.push(
      button('series', t('recordings:cancel.confirm.series'), { to: 'cancelSeries', id: ruleId }),
    );
  return { tone: 'plain', title: t('watch:askToCancel'), rows };
}
