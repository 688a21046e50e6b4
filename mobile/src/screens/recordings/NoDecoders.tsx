import LogIn from 'lucide-react-native/icons/log-in';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { requireHousehold } from '../../session/requireSignIn';
import { hasHousehold, useSession } from '../../store/session';

/** Stands in for a screen that has no decoder to show, and says why. */
export function NoDecoders({ queries }: { queries: UseQueryResult[] }) {
  const { t } = useTranslation(['recordings', 'common']);
  const isStranger = !useSession(hasHousehold);
  const failed = queries.find((query) => query.isError);

  if (isStranger) {
    return (
      <EmptyState icon={LogIn} title={t('empty.signInTitle')} message={t('empty.signInMessage')}>
        <Button compact label={t('common:signIn')} onPress={requireHousehold} />
      </EmptyState>
    );
  }
  if (failed) return <LoadFailure query={failed} />;
  if (queries.some((query) => query.isPending)) return <SkeletonRows count={3} />;
  return (
    <EmptyState icon={Tv} title={t('empty.noDecoderTitle')} message={t('empty.noDecoderMessage')} />
  );
}
