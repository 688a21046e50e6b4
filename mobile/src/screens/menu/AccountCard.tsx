import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../api/account';
import { Button } from '../../components/Button';
import { Column, Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { requireSignIn } from '../../session/requireSignIn';
import { useSession } from '../../store/session';
import { colors, radius, space } from '../../theme';

const DOTS = { home: colors.success, away: colors.info, offline: colors.muted };

export function AccountCard() {
  const { t } = useTranslation(['menu', 'common']);
  const { signedIn, context } = useSession();
  const username = useAccount().data?.username;
  const [initial] = username ?? '';
  return (
    <Panel gap={space.md}>
      <Row gap={14}>
        <View style={[styles.avatar, signedIn && styles.lit]}>
          {initial ? (
            <Text aria-hidden variant="display" color={colors.inverse} allowFontScaling={false}>
              {initial.toUpperCase()}
            </Text>
          ) : (
            <User size={26} color={signedIn ? colors.inverse : colors.dim} />
          )}
        </View>
        <Column grow gap={space.xxs}>
          <Text variant="title" numberOfLines={2}>
            {username ?? t(signedIn ? 'signedIn' : 'signedOut')}
          </Text>
          <Row gap={6}>
            <View style={[styles.dot, { backgroundColor: DOTS[context] }]} />
            <Text variant="detail" color={colors.dim} style={styles.place}>
              {t(`place.${context}.name`)}
            </Text>
          </Row>
        </Column>
      </Row>
      {!signedIn && (
        <>
          <Text color={colors.dim}>{t(context === 'home' ? 'pitchAtHome' : 'pitchAway')}</Text>
          <Button label={t('common:signIn')} onPress={requireSignIn} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  lit: { backgroundColor: colors.ember },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  place: { flexShrink: 1 },
});
