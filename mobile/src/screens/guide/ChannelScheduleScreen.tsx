import { MINUTE } from '@afterglow/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllChannels } from '../../api/channels';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Row } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { toggleFavouriteChannel, useIsFavourite } from '../../store/settings';
import { colors, space } from '../../theme';
import { DayChips } from './DayChips';
import { DaySchedule } from './DaySchedule';
import { GuideBar } from './GuideBar';
import { contains, type Span } from './timeAxis';
import { useGuideDays } from './useGuideDays';

export function ChannelScheduleScreen({ route, navigation }: ScreenProps<'ChannelSchedule'>) {
  const { t } = useTranslation('guide');
  const { channelId } = route.params;
  const channels = useAllChannels().data ?? [];
  const position = channels.findIndex(({ id }) => id === channelId);
  const favourite = useIsFavourite(channelId);
  const now = useNow(MINUTE);
  const days = useGuideDays(now);
  const [chosenDay, setChosenDay] = useState<Span>();
  const day =
    days.find(({ from }) => from === chosenDay?.from) ?? days.find((each) => contains(each, now));

  return (
    <Screen>
      <GuideBar
        title={channels[position]?.name ?? ''}
        days={
          <Row>
            <DayChips days={days} now={now} selected={day} onSelect={setChosenDay} />
          </Row>
        }
      >
        <StarButton
          role="switch"
          label={t('favourite')}
          lit={favourite}
          onPress={() => toggleFavouriteChannel(channelId)}
        />
      </GuideBar>
      <View role="radiogroup" aria-label={t('channel')} style={styles.strip}>
        <List
          horizontal
          data={channels}
          initialScrollIndex={position > 2 ? position - 2 : undefined}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.logos}
          renderItem={({ item }) => (
            <Touchable
              role="radio"
              aria-label={item.name}
              aria-checked={item.id === channelId}
              onPress={() => navigation.setParams({ channelId: item.id })}
              style={[styles.logo, item.id === channelId && styles.chosen]}
            >
              <ChannelLogo channel={item} size={48} />
            </Touchable>
          )}
        />
      </View>
      {day && (
        <DaySchedule key={`${channelId} ${day.from}`} channelId={channelId} day={day} now={now} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 56 + 2 * space.xs + 1,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  logos: { paddingHorizontal: space.md },
  logo: { padding: 2, borderRadius: 15, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.ember },
});
