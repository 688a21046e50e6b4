import type { Recording, SeriesRule } from '@afterglow/core/recordings/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { cancelRecording, cancelSeries } from '../../api/recordings';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { showNotice } from '../../components/notices';
import { SheetFrame } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatDayAndTime, formatEpisode, joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';
import { describeRecordingFailure } from './wording';

interface Option {
  scope: 'single' | 'episode' | 'series';
  id: string;
}

function optionsFor(target: Recording | SeriesRule): Option[] {
  if (!('ruleId' in target)) return [{ scope: 'series', id: target.id }];
  if (target.ruleId === null) return [{ scope: 'single', id: target.id }];
  return [
    { scope: 'episode', id: target.id },
    { scope: 'series', id: target.ruleId },
  ];
}

function questionFor(target: Recording | SeriesRule) {
  if (!('ruleId' in target)) return 'series';
  if (target.ruleId !== null) return 'either';
  return target.state === 'recording' ? 'underWay' : 'single';
}

export function CancelSheet({ route, navigation }: ScreenProps<'CancelRecording'>) {
  const { t } = useTranslation('recordings');
  const services = useServices();
  const { target } = route.params;
  const cancellation = useMutation({
    mutationFn: ({ scope, id }: Option) =>
      (scope === 'series' ? cancelSeries : cancelRecording)(services, id),
  });

  function onSuccess(_result: void, { scope }: Option) {
    showNotice('success', t(scope === 'series' ? 'cancel.seriesCancelled' : 'cancel.cancelled'));
    navigation.goBack();
  }

  const footer = (
    <>
      {optionsFor(target).map((option) => (
        <Button
          key={option.scope}
          look="danger"
          label={t(`cancel.confirm.${option.scope}`)}
          busy={cancellation.isPending && cancellation.variables.id === option.id}
          disabled={cancellation.isPending}
          onPress={() => cancellation.mutate(option, { onSuccess })}
        />
      ))}
      <Button look="secondary" label={t('cancel.keep')} onPress={navigation.goBack} />
    </>
  );
  return (
    <SheetFrame
      title={t('cancel.title', { title: target.title })}
      footer={footer}
      onClose={navigation.goBack}
    >
      {'start' in target && (
        <Text variant="strong">
          {joinDetails(formatEpisode(target), formatDayAndTime(target.start, services.clock.now()))}
        </Text>
      )}
      <Text color={colors.dim}>{t(`cancel.${questionFor(target)}`)}</Text>
      {cancellation.error && (
        <InlineNotice tone="error" message={describeRecordingFailure(cancellation.error)} />
      )}
    </SheetFrame>
  );
}
