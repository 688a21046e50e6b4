import type { Program } from '@afterglow/core/guide/contract';
import { endOf } from '@afterglow/core/guide/listings';
import { MINUTE } from '@afterglow/core/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { IconButton } from '../../components/IconButton';
import { Column, Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration, formatTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { toggleFavouriteChannel, useSettings } from '../../store/settings';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useViewing } from './tuning/TunerContext';
import { usePicture, type Picture } from './usePicture';

export function NowShowing({ picture: { channel, program, moment } }: { picture: Picture }) {
  const { t } = useTranslation('live');
  const left = program && formatDuration(Math.max(MINUTE, endOf(program) - moment));
  return (
    <Row gap={space.md}>
      <ChannelLogo channel={channel} size={48} />
      <Column gap={space.xxs} style={styles.shrinking}>
        <Text variant="heading" numberOfLines={2}>
          {program?.title ?? channel.name}
        </Text>
        <Text variant="detail" color={colors.dim} numberOfLines={1}>
          {program
            ? joinDetails(channel.name, t('left', { left }))
            : t('channelNumber', { number: channel.number })}
        </Text>
      </Column>
    </Row>
  );
}

function ProgramLink({
  program,
  ...rest
}: Pick<ViewProps, 'aria-label' | 'style' | 'children'> & { program: Program }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Program', { programId: program.id })}
      {...rest}
    />
  );
}

/** What is showing, which opens its details, and the channel's favourite toggle. */
export function NowRow({ picture, overVideo }: { picture: Picture; overVideo?: boolean }) {
  const { t } = useTranslation('live');
  const { channel, program } = picture;
  const favourite = useSettings((settings) => settings.favouriteChannelIds.includes(channel.id));
  const showing = <NowShowing picture={picture} />;
  return (
    <>
      <View style={styles.growing}>
        {program ? (
          <ProgramLink program={program} aria-label={t('nowIs', { title: program.title })}>
            {showing}
          </ProgramLink>
        ) : (
          showing
        )}
      </View>
      <IconButton
        icon={Star}
        label={t(favourite ? 'removeFavourite' : 'addFavourite')}
        look={overVideo ? 'overVideo' : 'bare'}
        filled={favourite}
        color={favourite ? colors.ember : colors.text}
        onPress={() => toggleFavouriteChannel(channel.id)}
      />
    </>
  );
}

export function NowAndNext() {
  const { t } = useTranslation('live');
  const picture = usePicture(useViewing());
  const { next } = picture;
  return (
    <Panel gap={0} style={styles.panel}>
      <Row gap={0} style={styles.now}>
        <NowRow picture={picture} />
      </Row>
      {next ? (
        <ProgramLink
          program={next}
          aria-label={t('nextIs', { title: next.title, time: formatTime(next.start) })}
          style={styles.next}
        >
          <Text variant="overline" color={colors.muted} centered style={styles.underLogo}>
            {t('next')}
          </Text>
          <Text variant="label" numberOfLines={1} style={styles.growing}>
            {next.title}
          </Text>
          <Text variant="detail" color={colors.dim}>
            {formatTime(next.start)}
          </Text>
          <ChevronRight size={16} color={colors.muted} />
        </ProgramLink>
      ) : (
        <View style={styles.next}>
          <Text variant="detail" color={colors.muted}>
            {t('noListings')}
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: space.gutter, padding: 0 },
  now: { padding: space.md, paddingRight: space.xs },
  next: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  underLogo: { minWidth: 48 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
