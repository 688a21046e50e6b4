import type { Decoder } from '@afterglow/core/decoders/contract';
import { progressOf } from '@afterglow/core/guide/listings';
import type { Recording } from '@afterglow/core/recordings/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ClampedText } from '../../components/ClampedText';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, space } from '../../theme';
import { RecordingAction } from './RecordingAction';
import { StatusBadge } from './StatusBadge';

interface Props {
  recording: Recording;
  decoder: Decoder;
  now: number;
  title: string;
  subtitle?: string;
  detail: string;
  leading?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A recording with its state, the reason if it has one, and what can be done about it. */
export function RecordingRow({
  recording,
  decoder,
  now,
  title,
  subtitle,
  detail,
  leading,
  onPress,
  style,
}: Props) {
  const { t } = useTranslation('recordings');
  const { state, reason } = recording;
  return (
    <Row gap={0} style={[styles.row, style]}>
      <Touchable onPress={onPress} style={styles.body}>
        {leading}
        <Column grow gap={space.xxs}>
          <ClampedText
            variant="strong"
            color={state === 'cancelled' ? colors.muted : colors.text}
            lines={2}
          >
            {title}
          </ClampedText>
          {!!subtitle && (
            <ClampedText variant="detail" color={colors.dim} lines={1}>
              {subtitle}
            </ClampedText>
          )}
          <Row wrap style={styles.facts}>
            <StatusBadge {...{ recording, decoder, now }} />
            <Text variant="detail" color={colors.muted} style={styles.detail}>
              {detail}
            </Text>
          </Row>
          {reason && (
            <Text variant="detail" color={state === 'failed' ? colors.error : colors.dim}>
              {t(`reason.${reason}`)}
            </Text>
          )}
          {state === 'recording' && (
            <ProgressBar
              fraction={progressOf(recording, now)}
              color={colors.live}
              style={styles.progress}
            />
          )}
        </Column>
      </Touchable>
      <RecordingAction recording={recording} now={now} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
  },
  facts: { marginVertical: space.xxs, rowGap: space.xxs },
  detail: { flexShrink: 1 },
  progress: { marginTop: space.xs },
});
