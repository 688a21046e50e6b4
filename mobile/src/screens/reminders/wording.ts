import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Reminder } from '@afterglow/core/reminders/contract';
import { t } from 'i18next';
import { refusalCodeOf } from '../../api/ApiError';
import { formatTime } from '../../i18n/format';
import { describeRecordingFailure } from '../recordings/wording';

export const describeSwitch = ({ start }: Reminder, { name, online }: Decoder) =>
  t(online ? 'reminders:willSwitch' : 'reminders:decoderOffline', {
    decoder: name,
    time: formatTime(start),
  });

export const describeSwitchConflict = ({ title, start }: Reminder, { name }: Decoder) =>
  t('reminders:conflict.message', { decoder: name, title, time: formatTime(start) });

export function describeSwitchFailure(error: unknown): string {
  const code = refusalCodeOf(error);
  const isOurs =
    code === 'program_ended' || code === 'tuners_busy' || code === 'decoder_unreachable';
  return isOurs ? t(`reminders:refusal.${code}`) : describeRecordingFailure(error);
}
