import { SECOND } from '@afterglow/core/time';
import { readMessage, writeReply } from '@afterglow/core/watch/messages';
import { WATCH_PATIENCE_MS, WatchRequest, type WatchScreen } from '@afterglow/core/watch/protocol';
import { t } from 'i18next';
import { nullIfRefused, refusalCodeOf } from '../api/ApiError';
import { cancelRecording, cancelSeries } from '../api/recordings';
import { removeAutoSwitch } from '../api/reminders';
import type { Services } from '../app/services';
import { describeRecordingFailure } from '../screens/recordings/wording';
import { describeSwitchFailure } from '../screens/reminders/wording';
import { channelsPage, programsPage } from './guidePages';
import { programPage } from './programPage';
import { askToCancel, recordProgram } from './recordingActions';
import { setAlert, switchAtStart, switchNow } from './reminderActions';
import { confirmation, failure, needsPhone } from './screens';
import { readTarget, type Target } from './targets';

/** A slow backend must not look like a missing phone. */
const DEADLINE_MS = WATCH_PATIENCE_MS - 3 * SECOND;

/** What is already gone counts as cancelled, so a repeat gets the same answer. */
async function cancelled(title: string, cancelling: Promise<void>) {
  await cancelling.catch(nullIfRefused('not_found'));
  return confirmation(title);
}

async function carryOut(services: Services, target: Target): Promise<WatchScreen> {
  // In the background, the phone does not keep track of where it is or what time it is.
  await services.session.recheck();
  await services.session.launched;
  switch (target.to) {
    case 'channels':
      return channelsPage(services, target);
    case 'programs':
      return programsPage(services, target);
    case 'program':
      return programPage(services, target);
    case 'record':
      return recordProgram(services, target);
    case 'askToCancel':
      return askToCancel(target);
    case 'cancelRecording':
      return cancelled(t('recordings:cancel.cancelled'), cancelRecording(services, target.id));
    case 'cancelSeries':
      return cancelled(t('recordings:cancel.seriesCancelled'), cancelSeries(services, target.id));
    case 'alert':
      return setAlert(services, target);
    case 'cancelAlert':
      return cancelled(t('reminders:cancelled.alert'), services.alerts.remove(target.programId));
    case 'autoSwitch':
      return switchAtStart(services, target);
    case 'cancelAutoSwitch':
      return cancelled(t('reminders:cancelled.autoSwitch'), removeAutoSwitch(services, target.id));
    case 'showOnTv':
      return switchNow(services, target);
  }
}

function explain(error: unknown, { to }: Target): WatchScreen {
  const code = refusalCodeOf(error);
  if (code === 'sign_in_required' || code === 'session_expired') return needsPhone('signIn');
  const isSwitch = to === 'autoSwitch' || to === 'showOnTv';
  return failure(isSwitch ? describeSwitchFailure(error) : describeRecordingFailure(error));
}

const answerInTime = (services: Services, target: Target) =>
  new Promise<WatchScreen>((resolve) => {
    const deadline = setTimeout(() => resolve(failure(t('failure.timeout'))), DEADLINE_MS);
    void carryOut(services, target)
      .then(resolve, (error: unknown) => resolve(explain(error, target)))
      .finally(() => clearTimeout(deadline));
  });

/** Answers the watch with the phone's own session. It needs no screen. */
export function startWatchRelay(services: Services) {
  services.device.watch.answerWith(async (message) => {
    const request = readMessage(WatchRequest, message);
    const target = request && readTarget(request.target);
    const screen = target ? await answerInTime(services, target) : failure(t('failure.not_found'));
    return writeReply({ requestId: request?.requestId ?? 'unreadable', ...screen });
  });
}
