import type { Title } from '@afterglow/core/catalogue/contract';
import { mayDownload } from '@afterglow/core/catalogue/entitlements';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { showNotice } from '../../components/notices';
import { describeFailure } from '../../i18n/describeFailure';
import { navigator } from '../../navigation/navigator';
import { requireSignIn } from '../../session/requireSignIn';
import { findDownload, useDownload } from '../../store/downloads';
import { cardOf } from '../../store/titleCard';
import { colors } from '../../theme';
import { ProgressRing } from './ProgressRing';
import { describeState, fractionOf, fullNameOf } from './wording';

const LOOKS = {
  none: { icon: Download, color: colors.text },
  queued: { icon: Clock, color: colors.dim },
  downloading: { icon: ArrowDown, color: colors.ember },
  paused: { icon: CirclePause, color: colors.dim },
  done: { icon: CircleCheck, color: colors.success },
  failed: { icon: TriangleAlert, color: colors.warning },
};

interface Props {
  /** A film, or an episode of `series`. An episode gets a small round button. */
  title: Title;
  series?: Title;
  entitlement: Entitlement;
}

/** Starts a download, then shows how it stands and leads to Downloads. Rentals get no button. */
export function DownloadButton({ title, series, entitlement }: Props) {
  const { t } = useTranslation('downloads');
  const { downloads } = useServices();
  const kept = useDownload(title.id);
  const download = kept?.householdId === entitlement.householdId ? kept : undefined;
  const card = cardOf(title, series ?? null);
  const adding = useMutation({
    mutationFn: async () => (await requireSignIn()) && downloads.add(title.id, card, entitlement),
    onSuccess(outcome) {
      if (outcome === 'no-space') showNotice('error', t('reason.space'));
      if (findDownload(title.id)?.reason === 'wifi') showNotice('info', t('startsOnWifi'));
    },
    onError: (error) => showNotice('error', describeFailure(error)),
  });
  if (!mayDownload(entitlement)) return null;

  const { icon, color } = LOOKS[download?.state ?? 'none'];
  const label = download ? describeState(download) : t('download');
  const onPress = () => (download ? navigator.navigate('Downloads') : adding.mutate());
  return series ? (
    <View>
      <IconButton
        look="bare"
        icon={icon}
        color={color}
        label={`${label}, ${fullNameOf(card)}`}
        disabled={adding.isPending}
        onPress={onPress}
      />
      {download?.state === 'downloading' && <ProgressRing fraction={fractionOf(download)} />}
    </View>
  ) : (
    <Button look="secondary" icon={icon} label={label} busy={adding.isPending} onPress={onPress} />
  );
}
