import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import type { WatchRow, WatchScreen } from '@afterglow/core/watch/protocol';
import { t } from 'i18next';
import { programQuery } from '../api/guide';
import type { Services } from '../app/services';
import { formatDayAndTimeSpan, formatEpisode, joinDetails } from '../i18n/format';
import { statusOf } from '../screens/recordings/wording';
import { channelNameOf } from './guidePages';
import { loadPlans, type Plans } from './plans';
import { button, lines } from './screens';
import type { Target } from './targets';

const alreadySet: typeof button = (symbol, title, target, detail = t('watch:tapToCancel')) => ({
  ...button(symbol, title, target, detail),
  look: 'selected',
});

function recordButton({ id: programId }: Program, { recording, decoderOf }: Plans): WatchRow {
  if (!recording) {
    return {
      ...button('record', t('recordings:record'), { to: 'record', programId, kind: 'single' }),
      look: 'record',
    };
  }
  const decoder = decoderOf(recording);
  const status = t(`recordings:status.${statusOf(recording, decoder)}`);
  return alreadySet(
    'record',
    status,
    { to: 'askToCancel', recordingId: recording.id, ruleId: recording.ruleId },
    decoder?.name,
  );
}

const seriesButton = ({ id: programId }: Program, { rule, decoderOf }: Plans) =>
  rule
    ? alreadySet(
        'series',
        t('watch:seriesSet'),
        { to: 'askToCancel', ruleId: rule.id },
        decoderOf(rule)?.name,
      )
    : button('series', t('recordings:form.series'), { to: 'record', programId, kind: 'series' });

const alertButton = ({ id: programId }: Program, { alert }: Plans) =>
  alert
    ? alreadySet('alert', t('reminders:set.alert'), { to: 'cancelAlert', programId })
    : button('alert', t('reminders:alert'), { to: 'alert', programId });

const autoSwitchButton = ({ id: programId }: Program, { autoSwitch, decoderOf }: Plans) =>
  autoSwitch
    ? alreadySet(
        'tv',
        t('reminders:set.autoSwitch'),
        { to: 'cancelAutoSwitch', id: autoSwitch.id },
        decoderOf(autoSwitch)?.name,
      )
    : button('tv', t('reminders:autoSwitch'), { to: 'autoSwitch', programId });

function buttonsFor(program: Program, plans: Plans, now: number): WatchRow[] {
  const recording = [recordButton(program, plans)];
  if (program.seriesId !== null) recording.push(seriesButton(program, plans));
  switch (phaseOf(program, now)) {
    case 'coming':
      return [...recording, alertButton(program, plans), autoSwitchButton(program, plans)];
    case 'airing':
      return [
        ...recording,
        button('tv', t('reminders:showOnTv'), { to: 'showOnTv', channelId: program.channelId }),
      ];
    case 'ended':
      return [];
  }
}

export async function programPage(
  services: Services,
  { programId }: Target<'program'>,
): Promise<WatchScreen> {
  const { api, queries, clock } = services;
  const [program, plansOf] = await Promise.all([
    queries.fetchQuery(programQuery(api, programId)),
    loadPlans(services),
  ]);
  const rows = buttonsFor(program, plansOf(program), clock.now());
  const text = lines(
    formatDayAndTimeSpan(program, clock.now()),
    joinDetails(await channelNameOf(services, program.channelId), formatEpisode(program)),
    rows.length === 0 && t('reminders:refusal.program_ended'),
  );
  return { tone: 'plain', title: program.title, text, rows };
}
