import type { RecordingConflict, RecordingRequest } from '@afterglow/core/recordings/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import { useAllChannels } from '../../api/channels';
import { ClampedText } from '../../components/ClampedText';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/layout';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { formatDayAndTime, formatTimeSpan, joinDetails } from '../../i18n/format';
import { colors, space } from '../../theme';
import { describeDecoder, listTitles } from './wording';

interface Props {
  conflict: RecordingConflict;
  decoderName: string;
  now: number;
  /** Asks again, with this changed. */
  onWayOut(change: Partial<RecordingRequest>): void;
}

export function ConflictWays({ conflict, decoderName, now, onWayOut }: Props) {
  const { t } = useTranslation('recordings');
  const { data: channels } = useAllChannels();
  const { conflicts, otherDecoders, otherShowing, replacements } = conflict;
  const channelName = (channelId: string) => channels?.find(({ id }) => id === channelId)?.name;

  return (
    <Column gap={space.gutter}>
      <InlineNotice tone="error" message={t('conflict.heading', { decoder: decoderName })}>
        {conflicts.map((held) => (
          <Column key={held.id} gap={0} style={{ marginTop: space.xs }}>
            <ClampedText variant="strong" lines={2}>
              {held.title}
            </ClampedText>
            <Text variant="detail" color={colors.dim}>
              {joinDetails(formatTimeSpan(held), channelName(held.channelId))}
            </Text>
          </Column>
        ))}
      </InlineNotice>
      <ListGroup label={t('conflict.waysOut')}>
        {otherDecoders.map((other) => (
          <ListRow
            key={other.id}
            icon={Tv}
            label={t('conflict.otherDecoder', { decoder: other.name })}
            detail={describeDecoder(other)}
            onPress={() => onWayOut({ decoderId: other.id })}
          />
        ))}
        {otherShowing && (
          <ListRow
            icon={CalendarClock}
            label={t('conflict.otherShowing')}
            detail={joinDetails(
              formatDayAndTime(otherShowing.start, now),
              channelName(otherShowing.channelId),
            )}
            onPress={() => onWayOut({ programId: otherShowing.id })}
          />
        )}
        {replacements.map((replace) => (
          <ListRow
            key={replace.join()}
            icon={ArrowLeftRight}
            label={t('conflict.replace', {
              titles: listTitles(conflicts.filter(({ id }) => replace.includes(id))),
            })}
            detail={t('conflict.replaceDetail', { count: replace.length })}
            onPress={() => onWayOut({ replace })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
