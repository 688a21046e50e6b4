import { startOf } from '@afterglow/core/guide/listings';
import { MINUTE, SECOND } from '@afterglow/core/time';
import { canRewind, isLive } from '@afterglow/core/timeshift/reach';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDuration, formatTime, joinDetails } from '../../i18n/format';
import { Scrubber, SCRUBBER_INSET } from '../../player/Scrubber';
import { colors, PINNED_TEXT_SCALE } from '../../theme';
import type { Viewing } from './tuning/viewing';
import type { Picture } from './usePicture';

interface Props {
  viewing: Viewing;
  picture: Picture;
  onHold?(held: boolean): void;
}

export function Timeline({ viewing, picture, onHold }: Props) {
  const { t } = useTranslation(['live', 'player']);
  const { reach, moment, live, programs, channel } = picture;
  const locked = !canRewind(reach);
  const earliest = locked ? '' : formatTime(reach.earliest);

  function delayOf(at: number) {
    if (isLive(at, reach)) return t('live');
    const behindMs = reach.live - at;
    const seconds = Math.round(behindMs / SECOND);
    return t('behind', {
      delay: seconds < 60 ? t('seconds', { seconds }) : formatDuration(behindMs),
    });
  }

  const caption = (text: string, color: string = colors.dim) => (
    <Text
      variant="caption"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
    >
      {text}
    </Text>
  );

  return (
    <View>
      <Scrubber
        label={t('player:timeline')}
        from={reach.earliest}
        to={reach.live}
        value={moment}
        step={5 * MINUTE}
        notches={programs.map(startOf)}
        locked={locked}
        describe={(at) => ({ title: formatTime(at), detail: delayOf(at) })}
        onHold={onHold}
        onMove={viewing.playback.expectSeek}
        onSeek={viewing.moveTo}
      />
      <Row style={styles.captions}>
        {caption(channel.timeshiftHours === 0 ? t('noRewind') : earliest)}
        {!live &&
          !locked &&
          !isLive(moment, reach) &&
          caption(joinDetails(formatTime(moment), delayOf(moment)), colors.emberRim)}
        {caption(formatTime(reach.live))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    // Tucked into the empty lower part of the scrubber's touch band.
    marginTop: -10,
    paddingHorizontal: SCRUBBER_INSET,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
