import { endOf } from '@afterglow/core/guide/listings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeLeft, joinDetails } from '../../i18n/format';
import { colors, space } from '../../theme';
import { useOpenProgram } from '../program/useOpenProgram';
import type { Picture } from './usePicture';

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

/** What is showing. It opens the program's details. */
export function NowLink({ picture }: { picture: Picture }) {
  const { t } = useTranslation('live');
  const { program } = picture;
  const open = useOpenProgram();
  const details = useDetails(picture);
  const showing = <NowShowing picture={picture} />;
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
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
