import CalendarOff from 'lucide-react-native/icons/calendar-off';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllChannels } from '../../api/channels';
import { Button } from '../../components/Button';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PageScroll, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { StarButton } from '../../components/StarButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSettings } from '../../store/settings';
import { Grid } from './Grid';
import { GuideBar } from './GuideBar';

export function GuideScreen() {
  const { t } = useTranslation(['guide', 'common']);
  const navigation = useAppNavigation();
  const lineup = useAllChannels();
  const favouriteIds = useSettings((settings) => settings.favouriteChannelIds);
  const [favouritesOnly, setFavouritesOnly] = useState(false);
  const channels = useMemo(
    () =>
      favouritesOnly ? lineup.data?.filter(({ id }) => favouriteIds.includes(id)) : lineup.data,
    [favouriteIds, favouritesOnly, lineup.data],
  );

  function openList() {
    const { lastChannelId } = useSettings.getState();
    const channel = lineup.data?.find(({ id }) => id === lastChannelId) ?? lineup.data?.[0];
    if (channel) navigation.navigate('ChannelSchedule', { channelId: channel.id });
  }

  function whyNoGrid() {
    if (lineup.isLoadingError) return <LoadFailure query={lineup} />;
    if (!lineup.data) return <SkeletonRows count={9} height={62} />;
    if (lineup.data.length === 0) return <EmptyState icon={CalendarOff} title={t('noData')} />;
    return (
      <EmptyState icon={Star} title={t('noFavourites')} message={t('noFavouritesHint')}>
        <Button compact label={t('chooseFavourites')} onPress={openList} />
      </EmptyState>
    );
  }

  const barWith = (days?: ReactNode) => (
    <GuideBar leading="mark" title={t('common:tabs.Guide')} days={days}>
      <StarButton
        role="switch"
        label={t('favouritesOnly')}
        lit={favouritesOnly}
        onPress={() => setFavouritesOnly(!favouritesOnly)}
      />
      <IconButton
        icon={List}
        label={t('listView')}
        disabled={!lineup.data?.length}
        onPress={openList}
      />
      <IconButton
        icon={Search}
        label={t('search')}
        onPress={() => navigation.navigate('GuideSearch')}
      />
    </GuideBar>
  );

  return (
    <Screen>
      {channels?.length ? (
        <Grid channels={channels} barWith={barWith} />
      ) : (
        <>
          {barWith()}
          <PageScroll>{whyNoGrid()}</PageScroll>
        </>
      )}
    </Screen>
  );
}
