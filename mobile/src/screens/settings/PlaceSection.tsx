import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckAgainButton } from '../../components/CheckAgainButton';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { useSession } from '../../store/session';
import { space } from '../../theme';

const ICONS = { home: House, away: MapPin, offline: WifiOff };

export function PlaceSection() {
  const { t } = useTranslation(['menu', 'account']);
  const context = useSession((session) => session.context);
  const signedIn = useSession((session) => session.signedIn);
  const meanings = {
    home: t('place.home.meaning'),
    away: `${t('place.away.meaning')} ${t('account:vpnHint')}`,
    offline: t(signedIn ? 'place.offline.meaning' : 'place.offline.signedOut'),
  };
  return (
    <ListGroup label={t('place.title')}>
      <ListRow
        icon={ICONS[context]}
        label={t(`place.${context}.name`)}
        detail={meanings[context]}
      />
      <CheckAgainButton look="quiet" style={styles.check} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ check: { marginVertical: space.xxs } });
