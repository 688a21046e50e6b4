import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { CheckAgainButton } from '../../components/CheckAgainButton';
import { EmptyState } from '../../components/EmptyState';
import { ObstaclePage } from './ObstaclePage';

export function SuspendedScreen() {
  const { t } = useTranslation('account');
  return (
    <ObstaclePage>
      <EmptyState icon={CirclePause} title={t('suspended.title')} message={t('suspended.message')}>
        <CheckAgainButton look="primary" />
      </EmptyState>
    </ObstaclePage>
  );
}
