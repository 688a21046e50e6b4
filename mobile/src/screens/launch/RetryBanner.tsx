import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Pinned, Text } from '../../components/Text';
import { navigator } from '../../navigation/navigator';
import { useSession, type Session } from '../../store/session';
import { colors, space, tones } from '../../theme';

const onNavigation = (listener: () => void) => navigator.addListener('state', listener);
const currentScreen = () => (navigator.isReady() ? navigator.getCurrentRoute()?.name : undefined);

/** Puts the retry banner above the app while the backend is not answering, covering nothing. */
export function UnderRetryBanner({ children }: { children: ReactNode }) {
  const outage = useSession((session) => session.outage);
  const screen = useSyncExternalStore(onNavigation, currentScreen);
  // A downloaded film needs no backend.
  const shown = outage !== null && screen !== 'TitlePlayer';
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [insets, shown]);
  return (
    <>
      {shown && (
        <Pinned>
          <RetryBanner outage={outage} offersDownloads={screen !== 'Downloads'} />
        </Pinned>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </>
  );
}

interface Props {
  outage: NonNullable<Session['outage']>;
  offersDownloads: boolean;
}

function RetryBanner({ outage, offersDownloads }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const { top, left, right } = useSafeAreaInsets();
  const retry = useMutation({ mutationFn: useServices().session.recheck });
  const clearOfEdges = {
    paddingTop: top + space.sm,
    paddingLeft: left + space.gutter,
    paddingRight: right + space.gutter,
  };
  return (
    <Row role="alert" aria-live="polite" style={[styles.banner, clearOfEdges]}>
      <Column grow gap={space.xxs}>
        <Text variant="label" color={tones.warning.ink}>
          {t(`outage.${outage}.title`)}
        </Text>
        <Text variant="caption" color={colors.soft}>
          {t(`outage.${outage}.hint`)}
        </Text>
      </Column>
      {offersDownloads && (
        <IconButton
          icon={Download}
          label={t('openDownloads')}
          onPress={() => navigator.navigate('Downloads')}
        />
      )}
      <Button
        compact
        look="light"
        label={t('common:retry')}
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: space.sm, backgroundColor: tones.warning.fill },
});
