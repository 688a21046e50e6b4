import { phaseOf } from '@afterglow/core/guide/listings';
import { isOpen } from '@afterglow/core/recordings/booking';
import type { Recording } from '@afterglow/core/recordings/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { showNotice } from '../../components/notices';
import { formatDayAndTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme';
import { useRecord } from './useRecord';
import { describeRecordingFailure } from './wording';

/** Cancels what is still to be recorded, and restores a cancelled episode. */
export function RecordingAction({ recording, now }: { recording: Recording; now: number }) {
  const { t } = useTranslation('recordings');
  const navigation = useAppNavigation();
  const restoring = useRecord();
  const { decoderId, programId, title } = recording;
  const named = { title, when: formatDayAndTime(recording.start, now) };

  if (recording.state === 'cancelled') {
    const onError = (error: Error) => showNotice('error', describeRecordingFailure(error));
    return (
      <IconButton
        look="bare"
        icon={RotateCcw}
        color={colors.emberRim}
        label={t('action.restore', named)}
        disabled={restoring.isPending}
        onPress={() => restoring.mutate({ decoderId, programId, kind: 'series' }, { onError })}
      />
    );
  }
  if (!isOpen(recording) || phaseOf(recording, now) === 'ended') return null;
  return (
    <IconButton
      look="bare"
      icon={X}
      color={colors.dim}
      label={t('action.cancel', named)}
      onPress={() => navigation.navigate('CancelRecording', { target: recording })}
    />
  );
}
