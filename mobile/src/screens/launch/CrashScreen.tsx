import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageScroll, Screen } from '../../components/Screen';

/** Takes the place of all screens when one of them throws. The services carry on behind it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageScroll>
        <EmptyState icon={Unplug} title={t('crash.title')} message={t('crash.hint')}>
          <Button compact icon={RotateCw} label={t('crash.wayBack')} onPress={resetErrorBoundary} />
        </EmptyState>
      </PageScroll>
    </Screen>
  );
}
