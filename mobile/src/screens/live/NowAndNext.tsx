import type { Program } from '@afterglow/core/guide/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ClampedText } from '../../components/ClampedText';
import { Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../i18n/format';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useOpenProgram } from '../program/useOpenProgram';
import { AfterPicture } from './AfterPicture';
import { FavouriteButton } from './FavouriteButton';
import { NowLink } from './NowShowing';
import type { Viewing } from './tuning/viewing';
import { usePicture } from './usePicture';

/** With less room than this beside its time, a title takes a line of its own. */
const NARROWEST_TITLE = 100;

function Next({ program }: { program: Program }) {
  const { t } = useTranslation('live');
  const { fontScale } = useWindowDimensions();
  const open = useOpenProgram();
  const time = formatTime(program.start);
  return (
    <Touchable
      aria-label={t('nextIs', { title: program.title, time })}
      onPress={() => open(program)}
      style={styles.next}
    >
      <Row grow wrap gap={0} style={styles.words}>
        <Text variant="overline" color={colors.muted} centered style={styles.underLogo}>
          {t('next')}
        </Text>
        <Text variant="detail" color={colors.dim}>
          {time}
        </Text>
        <ClampedText
          variant="label"
          lines={1}
          style={{ flexGrow: 1, flexBasis: NARROWEST_TITLE * fontScale }}
        >
          {program.title}
        </ClampedText>
      </Row>
      <ChevronRight size={16} color={colors.muted} />
    </Touchable>
  );
}

export function NowAndNext({ viewing }: { viewing: Viewing }) {
  const { t } = useTranslation('live');
  const picture = usePicture(viewing);
  const { next } = picture;
  return (
    <AfterPicture>
      <Panel gap={0} style={styles.panel}>
        <Row gap={0} style={styles.now}>
          <NowLink picture={picture} />
          <FavouriteButton look="bare" channelId={picture.channel.id} />
        </Row>
        {next ? (
          <Next program={next} />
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
  words: { columnGap: space.md, paddingVertical: space.sm },
  underLogo: { minWidth: 48 },
});
