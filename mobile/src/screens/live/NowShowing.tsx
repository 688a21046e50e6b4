import { endOf } from '@afterglow/core/guide/listings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column, Row } from '../../components/layout';
import { Ornament } from '../../components/Ornament';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeLeft, joinDetails } from '../../i18n/format';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useOpenProgram } from '../program/useOpenProgram';
import type { Picture } from './usePicture';

function useDetails({ channel, program, moment }: Picture) {
  const { t } = useTranslation('live');
  if (!program) return t('channelNumber', { number: channel.number });
  return joinDetails(channel.name, formatTimeLeft(endOf(program) - moment));
}

interface Props {
  picture: Picture;
  /** The title keeps to one line, to leave the picture clear. */
  overVideo?: boolean;
}

export function NowShowing({ picture, overVideo }: Props) {
  const { channel, program } = picture;
  return (
    <Row gap={space.md}>
      <Ornament>
        <ChannelLogo channel={channel} size={48} />
      </Ornament>
      <Column gap={space.xxs} style={styles.shrinking}>
        <Text variant="heading" numberOfLines={overVideo ? 1 : 2}>
          {program?.title ?? channel.name}
        </Text>
        <Text variant="detail" color={colors.dim} numberOfLines={1}>
          {useDetails(picture)}
        </Text>
      </Column>
    </Row>
  );
}

/** What is showing. It opens the program's details. */
export function NowLink({ picture, overVideo }: Props) {
  const { t } = useTranslation('live');
  const { program } = picture;
  const open = useOpenProgram();
  const details = useDetails(picture);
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
});
