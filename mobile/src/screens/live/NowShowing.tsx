import { endOf } from '@afterglow/core/guide/listings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { ClampedText } from '../../components/ClampedText';
import { Column, Row } from '../../components/layout';
import { Ornament } from '../../components/Ornament';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWordsNeedWholeLine } from '../../hooks/useWordsNeedWholeLine';
import { formatTimeLeft, joinDetails } from '../../i18n/format';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useOpenProgram } from '../program/useOpenProgram';
import type { Picture } from './usePicture';

function useDetails({ channel, program, moment }: Picture) {
  const { t } = useTranslation('live');
  if (!program) return { name: t('channelNumber', { number: channel.number }) };
  return { name: channel.name, timeLeft: formatTimeLeft(endOf(program) - moment) };
}

interface Props {
  picture: Picture;
  /** The title keeps to one line, to leave the picture clear. */
  overVideo?: boolean;
}

/** A long channel name gives way to the time left. */
function Details({ picture, overVideo }: Props) {
  const { name, timeLeft } = useDetails(picture);
  const stacked = useWordsNeedWholeLine() && !overVideo;
  const Arrangement = stacked ? Column : Row;
  return (
    <Arrangement gap={0}>
      <Text variant="detail" color={colors.dim} numberOfLines={1} style={styles.shrinking}>
        {name}
      </Text>
      {!!timeLeft && (
        <Text variant="detail" color={colors.dim} style={styles.whole}>
          {stacked ? timeLeft : ` · ${timeLeft}`}
        </Text>
      )}
    </Arrangement>
  );
}

export function NowShowing({ picture, overVideo }: Props) {
  const { channel, program } = picture;
  const title = program?.title ?? channel.name;
  return (
    <Row gap={space.md}>
      <Ornament>
        <ChannelLogo channel={channel} size={48} />
      </Ornament>
      <Column gap={space.xxs} style={styles.shrinking}>
        {overVideo ? (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          <ClampedText variant="heading" lines={2}>
            {title}
          </ClampedText>
        )}
        <Details picture={picture} overVideo={overVideo} />
      </Column>
    </Row>
  );
}

/** What is showing. It opens the program's details. */
export function NowLink({ picture, overVideo }: Props) {
  const { t } = useTranslation('live');
  const { program } = picture;
  const open = useOpenProgram();
  const { name, timeLeft } = useDetails(picture);
  const details = joinDetails(name, timeLeft);
  const showing = <NowShowing picture={picture} overVideo={overVideo} />;
  return program ? (
    <Touchable
      onPress={() => open(program)}
      aria-label={t('nowIs', { title: program.title, details })}
      style={styles.growing}
    >
      {showing}
    </Touchable>
  ) : (
    <View style={styles.growing}>{showing}</View>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1, minHeight: TOUCH_TARGET },
  shrinking: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
