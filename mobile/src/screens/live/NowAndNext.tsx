import type { Program } from '@afterglow/core/guide/contract';
import { endOf } from '@afterglow/core/guide/listings';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column, Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTime, formatTimeLeft, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { AfterPicture } from './AfterPicture';
import { FavouriteButton } from './FavouriteButton';
import { useViewing } from './tuning/TunerContext';
import { usePicture, type Picture } from './usePicture';

function useDetails({ channel, program, moment }: Picture) {
  const { t } = useTranslation('live');
  if (!program) return t('channelNumber', { number: channel.number });
  return joinDetails(channel.name, formatTimeLeft(endOf(program) - moment));
}

export function NowShowing({ picture }: { picture: Picture }) {
  const { channel, program } = picture;
  return (
    <Row gap={space.md}>
      <ChannelLogo channel={channel} size={48} />
      <Column gap={space.xxs} style={styles.shrinking}>
        <Text variant="heading" numberOfLines={2}>
          {program?.title ?? channel.name}
        </Text>
        <Text variant="detail" color={colors.dim} numberOfLines={1}>
          {useDetails(picture)}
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

/** What is showing. It opens the program's details. */
export function NowLink({ picture }: { picture: Picture }) {
  const { t } = useTranslation('live');
  const { program } = picture;
  const details = useDetails(picture);
  const showing = <NowShowing picture={picture} />;
  return program ? (
    <ProgramLink
      program={program}
      aria-label={t('nowIs', { title: program.title, details })}
      style={styles.growing}
    >
      {showing}
    </ProgramLink>
  ) : (
    <View style={styles.growing}>{showing}</View>
  );
}

export function NowAndNext() {
  const { t } = useTranslation('live');
  const picture = usePicture(useViewing());
  const { next } = picture;
  return (
    <AfterPicture>
      <Panel gap={0} style={styles.panel}>
        <Row gap={0} style={styles.now}>
          <NowLink picture={picture} />
          <FavouriteButton look="bare" channelId={picture.channel.id} />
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
    </AfterPicture>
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
