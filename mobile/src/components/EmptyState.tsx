import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeFailure } from '../i18n/describeFailure';
import { hasNoNetwork, useSession } from '../store/session';
import { colors, radius, space } from '../theme';
import { Button } from './Button';
import type { Icon } from './Icon';
import { Panel, Row } from './layout';
import { OpenDownloadsButton } from './OpenDownloadsButton';
import { Text } from './Text';

const PANEL_WIDTH = 420;

interface Props {
  icon: Icon;
  title: string;
  message?: string;
  /** What to do next: one or two compact buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.stage}>
      <Panel style={[styles.panel, { maxWidth: PANEL_WIDTH * fontScale }]}>
        <View style={styles.disc}>
          <Glyph size={26} color={colors.ember} />
        </View>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {!!message && (
          <Text color={colors.dim} centered>
            {message}
          </Text>
        )}
        {!!children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Panel>
    </View>
  );
}

interface FailedQuery {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function LoadFailure({ query }: { query: FailedQuery }) {
  const { t } = useTranslation();
  if (useSession(hasNoNetwork)) {
    return (
      <EmptyState icon={WifiOff} title={t('offline')} message={t('offlineHint')}>
        <OpenDownloadsButton look="primary" />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CloudOff} title={t('loadFailed')} message={describeFailure(query.error)}>
      <Button
        compact
        icon={RotateCw}
        label={t('retry')}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { width: '100%', padding: space.xl },
  disc: {
    width: 54,
    height: 54,
    marginBottom: space.xs,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.emberTint,
  },
  actions: { marginTop: space.sm, justifyContent: 'center' },
});
