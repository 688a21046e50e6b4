import { useMutation } from '@tanstack/react-query';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { showOnTv } from '../../api/reminders';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { showNotice } from '../../components/notices';
import { useDecoderChoice } from './useDecoderChoice';
import { describeSwitchFailure } from './wording';

export function ShowOnTvButton({ channelId, style }: { channelId: string; style: ViewStyle }) {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { choose, sheet } = useDecoderChoice();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const decoder = await choose();
      if (!decoder) return;
      await showOnTv(services, decoder.id, channelId);
      showNotice('success', t('nowShowing', { decoder: decoder.name }));
    },
    onError: (error) => showNotice('error', describeSwitchFailure(error)),
  });
  return (
    <>
      <Button
        look="secondary"
        icon={Tv}
        label={t('showOnTv')}
        busy={isPending}
        onPress={() => mutate()}
        style={style}
      />
      {sheet}
    </>
  );
}
