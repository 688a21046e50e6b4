import type {
  AcceptedRecording,
  Recording,
  RecordingRequest,
} from '@afterglow/core/recordings/contract';
import { SECOND } from '@afterglow/core/time';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgram } from '../../api/guide';
import { conflictOf, useDecoders, useRecordingsByProgram } from '../../api/recordings';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { showNotice } from '../../components/notices';
import { SheetFrame } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { ProgramHeading } from '../program/ProgramHeading';
import { ConflictWays } from './ConflictWays';
import { NoDecoders } from './NoDecoders';
import { RecordChoices } from './RecordChoices';
import { useRecord } from './useRecord';
import { describeAccepted, describeRecordingFailure } from './wording';

/** Decoder, single or series, and confirmation; and then a conflict or a warning, if there is one. */
export function RecordSheet({ route: { params }, navigation }: ScreenProps<'Record'>) {
  const { t } = useTranslation(['recordings', 'common']);
  const now = useNow(10 * SECOND);
  const programQuery = useProgram(params.programId);
  const decodersQuery = useDecoders('watched');
  const earlier = useRecordingsByProgram().get(params.programId);
  const request = useRecord(earlier?.reason === 'conflict' ? earlier.id : undefined);
  const [decoderId, setDecoderId] = useState(params.decoderId);
  const [kind, setKind] = useState<Recording['kind']>(params.kind ?? 'single');

  const { data: program } = programQuery;
  const decoders = decodersQuery.data?.filter(({ revoked }) => !revoked) ?? [];
  const decoder =
    decoders.find(({ id }) => id === decoderId) ??
    decoders.find(({ online }) => online) ??
    decoders[0];
  // The suggested decoder must not change under the viewer's thumb when another comes online.
  if (decoder && !decoderId) setDecoderId(decoder.id);

  const frame = {
    title: program ? t('recordTitle', { title: program.title }) : t('record'),
    header: program && <ProgramHeading program={request.data ?? program} now={now} />,
    onClose: navigation.goBack,
  };
  if (!program || !decoder) {
    return (
      <SheetFrame {...frame}>
        <NoDecoders queries={[programQuery, decodersQuery]} />
      </SheetFrame>
    );
  }

  const nameOf = (id: string) => decoders.find((listed) => listed.id === id)?.name ?? '';
  const remarksOn = (accepted: AcceptedRecording) =>
    describeAccepted(accepted, nameOf(accepted.decoderId));

  function closeIfAllIsWell(accepted: AcceptedRecording) {
    const remarks = remarksOn(accepted);
    if (remarks.some(({ tone }) => tone !== 'success')) return;
    showNotice('success', remarks[0].message);
    navigation.goBack();
  }

  const send = (asked: RecordingRequest) => request.mutate(asked, { onSuccess: closeIfAllIsWell });

  if (request.data) {
    return (
      <SheetFrame
        {...frame}
        footer={<Button label={t('accepted.done')} onPress={navigation.goBack} />}
      >
        {remarksOn(request.data).map((remark) => (
          <InlineNotice key={remark.message} {...remark} />
        ))}
      </SheetFrame>
    );
  }

  const conflict = conflictOf(request.error);
  const refused = request.variables;
  if (conflict && refused) {
    return (
      <SheetFrame {...frame}>
        <ConflictWays
          conflict={conflict}
          decoderName={nameOf(refused.decoderId)}
          now={now}
          onWayOut={(change) => send({ ...refused, replace: [], ...change })}
        />
        <Button look="secondary" label={t('common:back')} onPress={request.reset} />
      </SheetFrame>
    );
  }

  const confirm = (
    <>
      {request.error && (
        <InlineNotice tone="error" message={describeRecordingFailure(request.error)} />
      )}
      <Button
        look="record"
        icon={CircleDot}
        label={t(kind === 'series' ? 'form.confirmSeries' : 'record')}
        busy={request.isPending}
        onPress={() => send({ decoderId: decoder.id, programId: program.id, kind })}
      />
    </>
  );
  return (
    <SheetFrame {...frame} footer={confirm}>
      <RecordChoices
        {...{ program, now, decoders, decoder, kind }}
        onDecoder={setDecoderId}
        onKind={setKind}
      />
    </SheetFrame>
  );
}
