import type { RightsVerdict } from '@afterglow/core/channels/rights';
import House from 'lucide-react-native/icons/house';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { requireSignIn } from '../session/requireSignIn';
import { colors, space } from '../theme';
import { Button } from './Button';
import { CheckAgainButton } from './CheckAgainButton';
import { EmptyState } from './EmptyState';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  verdict: Exclude<RightsVerdict, 'allowed'>;
  /** Fills its parent with no panel or icon, to fit a small phone's video area. */
  compact?: boolean;
  /** Offered where signing in would not help. */
  onOtherChannel?(): void;
  onSignedIn?(): void;
}

/** Says why a channel cannot play here, and what the viewer can do about it. */
export function RightsNotice({ verdict, compact, onOtherChannel, onSignedIn }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const playsAtHome = verdict !== 'not-offered';
  const title = t(playsAtHome ? 'rights.outsideHome' : 'rights.unavailable');
  const reason = t(`rights.${verdict}`);
  const message = playsAtHome ? `${reason} ${t('vpnHint')}` : reason;

  async function signIn() {
    if (await requireSignIn()) onSignedIn?.();
  }

  const step =
    verdict === 'needs-sign-in'
      ? { label: t('common:signIn'), onPress: signIn }
      : { label: t('rights.otherChannel'), onPress: onOtherChannel };
  const actions = (
    <>
      {step.onPress && <Button compact style={styles.action} {...step} />}
      <CheckAgainButton style={styles.action} />
    </>
  );

  if (!compact) {
    return (
      <EmptyState icon={playsAtHome ? House : TvMinimal} title={title} message={message}>
        {actions}
      </EmptyState>
    );
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.compact}>
      <Text role="alert" variant="heading" centered>
        {title}
      </Text>
      <Text variant="detail" color={colors.dim} centered style={styles.message}>
        {message}
      </Text>
      <Row wrap style={styles.actions}>
        {actions}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  compact: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
  },
  message: { maxWidth: 360 },
  actions: { marginTop: space.sm, justifyContent: 'center' },
  action: { paddingHorizontal: 14, minWidth: 104 },
});
