import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import { useTranslation } from 'react-i18next';
import { useAllowedChannels } from '../../api/channels';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { OpenTabButton } from '../../components/OpenTabButton';
import { PageScroll, Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { SignInCard } from './SignInCard';
import { Television } from './Television';
import { TunerContext } from './tuning/TunerContext';
import { useTuning, type LiveScreenProps } from './tuning/useTuning';

function NothingToWatch() {
  const { t } = useTranslation('live');
  const allowed = useAllowedChannels();
  if (allowed.data?.length === 0) {
    return (
      <>
        <EmptyState icon={TvMinimal} title={t('noChannels')} message={t('noChannelsHint')}>
          <OpenTabButton tab="Guide" />
        </EmptyState>
        <SignInCard />
      </>
    );
  }
  if (allowed.isError) return <LoadFailure query={allowed} />;
  return (
    <>
      <Skeleton style={{ height: 200 }} />
      <SkeletonRows />
    </>
  );
}

export function LiveScreen(props: LiveScreenProps) {
  const { tuner, viewing } = useTuning(props);
  const channels = useAllowedChannels().data;
  return viewing && channels ? (
    <TunerContext value={tuner}>
      <Television viewing={viewing} channels={channels} />
    </TunerContext>
  ) : (
    <Screen>
      <PageScroll>
        <NothingToWatch />
      </PageScroll>
    </Screen>
  );
}
