import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { inSameSeries, isActive } from '@afterglow/core/recordings/booking';
import type { Recording } from '@afterglow/core/recordings/contract';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useDecoders, useRecordings, useSeriesRules } from '../../api/recordings';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requireHousehold } from '../../session/requireSignIn';
import { colors, radius } from '../../theme';
import { RecordingRow } from './RecordingRow';

interface Props {
  program: Program;
  now: number;
  buttonStyle?: ViewStyle;
}

/** What the household has set to record of a program, and the way to set more. */
export function RecordButton({ program, now, buttonStyle }: Props) {
  const { t } = useTranslation('recordings');
  const navigation = useAppNavigation();
  const { data: decoders = [] } = useDecoders();
  const { data: recordings = [] } = useRecordings('watched');
  const { data: rules = [] } = useSeriesRules();

  const own = recordings.filter(
    ({ programId, state }) => programId === program.id && state !== 'cancelled',
  );
  const isSet = own.some(isActive);
  const hasRule = rules.some((rule) => inSameSeries(rule, program));
  const phase = phaseOf(program, now);
  const mayRecord = phase !== 'ended';

  async function open(kind: Recording['kind']) {
    if (!(await requireHousehold())) return;
    navigation.navigate('Record', { programId: program.id, decoderId: own[0]?.decoderId, kind });
  }

  return (
    <>
      {decoders.map((decoder) => {
        const recording = own.find(({ decoderId }) => decoderId === decoder.id);
        return (
          recording && (
            <RecordingRow
              key={recording.id}
              {...{ recording, decoder, now }}
              title={decoder.name}
              detail={t(recording.ruleId ? 'form.series' : 'form.single')}
              onPress={() =>
                navigation.navigate('Recordings', { decoderId: decoder.id }, { pop: true })
              }
              style={styles.status}
            />
          )
        );
      })}
      {mayRecord && !isSet && (
        <Button
          look={phase === 'airing' ? 'secondary' : 'record'}
          icon={CircleDot}
          label={t('record')}
          onPress={() => open('single')}
          style={buttonStyle}
        />
      )}
      {mayRecord && isSet && program.seriesId !== null && !hasRule && (
        <Button
          look="secondary"
          icon={Layers}
          label={t('form.series')}
          onPress={() => open('series')}
          style={buttonStyle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    width: '100%',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
});
