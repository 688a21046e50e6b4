import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { requireSignIn } from '../../session/requireSignIn';
import type { Obstacle } from './titlePlayback';

const ICONS = {
  notEntitled: Hourglass,
  signIn: House,
  locked: Lock,
  unreachable: CloudOff,
  unplayable: TriangleAlert,
};

interface Props {
  obstacle: Obstacle;
  onRetry(): void;
  onShowOffers(): void;
}

export function ObstacleNotice({ obstacle, onRetry, onShowOffers }: Props) {
  const { t } = useTranslation(['titlePlayer', 'common']);
  const signIn = async () => (await requireSignIn()) && onRetry();

  function wayOn() {
    if (obstacle === 'signIn') return { label: t('common:signIn'), onPress: signIn };
    if (obstacle === 'notEntitled') return { label: t('rentOrBuy'), onPress: onShowOffers };
    return { label: t('common:retry'), onPress: onRetry };
  }

  return (
    <EmptyState
      icon={ICONS[obstacle]}
      title={t(`${obstacle}.title`)}
      message={t(`${obstacle}.message`)}
    >
      <Button compact {...wayOn()} />
    </EmptyState>
  );
}
