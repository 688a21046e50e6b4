import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { requireSignIn } from '../../session/requireSignIn';
import { useSession } from '../../store/session';
import { TILE_MARGIN } from './ChannelTile';

export function SignInCard() {
  const { t } = useTranslation('live');
  const count = useSession((session) => session.channelsBehindSignIn);
  return (
    count > 0 && (
      <View style={{ margin: TILE_MARGIN }}>
        <ListGroup>
          <ListRow
            icon={LogIn}
            label={t('signInForMore', { count })}
            detail={t('signInForMoreHint')}
            onPress={requireSignIn}
          />
        </ListGroup>
      </View>
    )
  );
}
